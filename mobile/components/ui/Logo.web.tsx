import type { ReactElement } from 'react';
import logo from '@/assets/brand/logo.svg';

/** A plain image, which keeps expo-image out of the first screen's bundle. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  // On the web, Metro gives an image as an object rather than a number.
  const { uri } = logo as unknown as { uri: string };
  return <img src={uri} alt="Chicken Mutton" width={size} height={size} />;
}
