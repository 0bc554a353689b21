import { createStylesHook } from '@hooks/createStylesHook';
import { applyOpacity, TINT_OPACITY } from '@lib/brand/colors';
import { RADII, SPACING } from '@lib/brand/metrics';

export const useRowStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  selected: {
    borderColor: colors.location,
    backgroundColor: applyOpacity(colors.location, TINT_OPACITY),
  },
  body: { flex: 1, gap: SPACING.xs },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.xs },
  stackedBody: { alignSelf: 'stretch', gap: SPACING.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
  chevron: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
}));
