import type { ReactElement } from 'react';
import { Later } from '@/components/shell/Later';

export default function SignInRoute(): ReactElement {
  return <Later screen="signIn" />;
}
