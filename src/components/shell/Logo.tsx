import { Image } from 'expo-image';
import { RADIUS } from '../../constants/theme';

export function Logo() {
  return (
    <Image
      accessibilityLabel="Almaway"
      source={require('../../assets/icons/icon.png')}
      style={{ width: 72, height: 72, borderRadius: RADIUS.card }}
    />
  );
}
