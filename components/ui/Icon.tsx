import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons';

import { useAppearance } from '@contexts/AppearanceContext';

import type { Tone } from './AppText';

export type IconName = MaterialIconsIconName;

type Props = { name: IconName; size?: number; tone?: Tone };

/** Always decorative: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 20, tone = 'text' }: Props) {
  const { colors } = useAppearance();
  return <MaterialIcons name={name} size={size} color={colors[tone]} aria-hidden />;
}
