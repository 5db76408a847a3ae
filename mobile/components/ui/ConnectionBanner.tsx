import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useReconnecting } from '@/lib/live/hooks';
import { Banner } from './Banner';

interface ConnectionBannerProps {
  /** What the lost connection means on this screen. */
  message?: string;
  /** The screen's last fetch failed. */
  failing: boolean;
  className?: string;
}

/** Shows once live updates have been down for a moment. Its default margins suit a Screen's `banner`. */
export function ConnectionBanner({
  message,
  failing,
  className = 'mx-gutter my-2',
}: ConnectionBannerProps): ReactElement | null {
  if (!useReconnecting(failing)) return null;
  return <Banner tone="warning" icon={RefreshCw} title="Reconnecting…" message={message} className={className} />;
}
