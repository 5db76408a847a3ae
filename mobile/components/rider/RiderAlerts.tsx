import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { StaffNotices } from '@/components/staff/StaffNotices';
import { Banner } from '@/components/ui/Banner';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { useUnsent } from '@/lib/rider/outbox';
import { askForLocation } from '@/lib/rider/permission';
import { riderFeed } from '@/lib/rider/queue';
import { useSharing } from '@/lib/rider/sharing';
import type { DoorstepAction } from '@/store/rider-outbox';

const ACTION_NAMES = { cash: 'cash', delivered: 'delivery' };

/** "cash for #4, delivery for #4" */
export function listActions(actions: DoorstepAction[]): string {
  return actions.map(({ kind, number }) => `${ACTION_NAMES[kind]} for #${number}`).join(', ');
}

export function LocationRefusedBanner({ title, className }: { title: string; className: string }): ReactElement {
  return (
    <Banner
      tone="danger"
      icon={LocateOff}
      title={title}
      message="Customers follow their delivery on a map, so this app needs your location."
      action={{ label: 'Allow location', onPress: () => void askForLocation() }}
      className={className}
    />
  );
}

interface RiderAlertsProps {
  /** What a lost connection means on this screen. */
  whenCutOff: string;
  className: string;
}

/** What a rider must see on either screen. */
export function RiderAlerts({ whenCutOff, className }: RiderAlertsProps): ReactElement {
  const { data, isError } = riderFeed.useData();
  const unsent = useUnsent();
  const trouble = useSharing((state) => state.trouble);
  return (
    <>
      <StaffNotices className={className} />
      {unsent.length > 0 ? (
        <Banner
          tone="warning"
          icon={CloudUpload}
          title="Not yet sent"
          message={`Saved on this phone until there is a signal: ${listActions(unsent)}.`}
          className={className}
        />
      ) : (
        data && <ConnectionBanner failing={isError} message={whenCutOff} className={className} />
      )}
      {trouble === 'refused' && (
        <LocationRefusedBanner title="Your location is not being shared" className={className} />
      )}
      {trouble === 'no-fix' && (
        <Banner
          tone="warning"
          icon={LocateOff}
          title="Looking for your location…"
          message="Check that location is switched on."
          className={className}
        />
      )}
    </>
  );
}
