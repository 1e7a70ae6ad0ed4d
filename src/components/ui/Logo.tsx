import { Image } from 'react-native';

interface LogoProps {
  size?: number;
}

export function Logo({ size = 32 }: LogoProps) {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/images/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
