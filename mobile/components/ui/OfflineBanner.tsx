import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useOnline } from '@/lib/api/online';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message?: string;
  className?: string;
}

/** Shows only while offline. Its default margins suit a Screen's `banner`. */
export function OfflineBanner({ message, className = 'mx-gutter my-2' }: OfflineBannerProps): ReactElement | null {
  if (useOnline()) return null;
  return <Banner tone="warning" icon={WifiOff} title="You are offline" message={message} className={className} />;
}
