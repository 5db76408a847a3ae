import type { Coverage, Kitchen } from '@chicken-mutton/core';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { CoverageResult } from '@/components/coverage/CoverageResult';
import { Banner } from '@/components/ui/Banner';
import { serverNow } from '@/lib/api/clock';
import { nextOpening } from '@/lib/menu/hours';
import { formatClock } from '@/lib/time';

/** Why this menu can be browsed but not ordered from. */
export function AreaNotice({ area, kitchen }: { area: Coverage; kitchen: Kitchen }): ReactElement {
  if (!area.kitchenClosed) return <CoverageResult coverage={area} />;
  const opening = nextOpening(kitchen, serverNow());
  const outlook = opening ? `It opens at ${formatClock(opening)}.` : 'You can order when it opens.';
  return (
    <Banner
      tone="warning"
      icon={Moon}
      title="Not yet in your area"
      message={`The kitchen is closed just now. ${outlook}`}
    />
  );
}
