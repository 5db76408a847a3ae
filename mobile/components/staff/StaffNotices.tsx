import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { dismissNotice, useStaffNotices } from '@/store/staff-notices';

/** One at a time, so that a run of them cannot push the orders off the screen. */
export function StaffNotices({ className }: { className?: string }): ReactElement | null {
  const [notice, ...others] = useStaffNotices((state) => state.notices);
  if (!notice) return null;
  return (
    <Banner
      tone="danger"
      title={notice.title}
      message={notice.message}
      className={className}
      action={{
        label: others.length > 0 ? `Got it (${others.length} more)` : 'Got it',
        onPress: () => dismissNotice(notice.orderId),
      }}
    >
      {notice.reason ? <Text color="muted">{`Reason: ${notice.reason}`}</Text> : null}
    </Banner>
  );
}
