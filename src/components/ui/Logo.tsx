import type { ReactNode } from 'react';
import { Image } from 'react-native';

import logoSource from '../../../assets/logo.png';

export function Logo({ size }: { size: number }): ReactNode {
  return <Image aria-hidden source={logoSource} style={{ width: size, height: size }} />;
}
