import { createStylesHook } from '@hooks/createStylesHook';
import { FLOATING_SHADOW, RADII, SPACING } from '@lib/brand/metrics';

export const useMainStyles = createStylesHook((colors) => ({
  screen: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  pane: { borderRightWidth: 1, borderRightColor: colors.border },
  listOnlyControls: { gap: SPACING.sm, padding: SPACING.md },
  sheetBackground: {
    backgroundColor: colors.background,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: FLOATING_SHADOW,
  },
  sheetIndicator: {
    alignSelf: 'center',
    marginTop: SPACING.sm,
    width: 36,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBorder,
  },
}));
