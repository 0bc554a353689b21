import type { Palette } from '@lib/brand/colors';
import { FLOATING_SHADOW, MAX_COLUMN_WIDTH } from '@lib/brand/metrics';

export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: 'center',
} as const;

export function getFloatingStyle(colors: Palette) {
  return {
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: FLOATING_SHADOW,
  };
}
