import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { Switch } from '@/components/ui/Switch';
import { useNotificationSwitch } from '@/lib/profile/notifications';

export function NotificationsRow(): ReactElement {
  const { on, blocked, change } = useNotificationSwitch();
  return (
    <>
      <Row
        icon={Bell}
        title="Notifications"
        detail="Order updates, only while the app is open"
        trailing={<Switch label="Notifications" value={on} onChange={change} />}
      />
      {blocked && (
        <Banner
          tone="warning"
          message="This device has refused notifications, so updates show inside the app. Allow them in its settings."
          className="mx-4 mb-3"
        />
      )}
    </>
  );
}
