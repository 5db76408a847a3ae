import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import logo from '@/assets/brand/logo.svg';

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  return <Image source={logo} alt="Chicken Mutton" loading="eager" style={{ width: size, height: size }} />;
}
