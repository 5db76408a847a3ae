import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';
import { RoleGate } from '@/components/shell/RoleGate';

export default function AreaRoute(): ReactElement {
  return (
    <RoleGate allow="customer">
      <Later screen="area" />
    </RoleGate>
  );
}
