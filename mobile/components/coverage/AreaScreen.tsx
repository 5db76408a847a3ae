import type { Coverage } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/navigation';
import { setArea, useArea } from '@/store/area';
import { AreaFinder } from './AreaFinder';

/** Changes the delivery area. With `onHome` it stands in for the menu, for someone who has not chosen one yet. */
export function AreaScreen({ onHome = false }: { onHome?: boolean }): ReactElement {
  const area = useArea();
  const current = [area?.city, area?.pincode].filter(Boolean).join(' ');

  function choose(chosen: Coverage): void {
    setArea(chosen);
    if (!onHome) goBack('/home');
  }

  return (
    <Screen
      title={onHome ? 'Welcome' : 'Delivery area'}
      subtitle={current ? `Now set to ${current}` : 'Where should we deliver?'}
      back={!onHome}
    >
      <Card>
        <AreaFinder onChosen={choose} />
      </Card>
    </Screen>
  );
}
