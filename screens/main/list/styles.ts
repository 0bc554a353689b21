import { createStylesHook } from '@hooks/createStylesHook';
import { RADII, SPACING } from '@lib/brand/metrics';

export const useListStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  headerTexts: { flex: 1, paddingRight: SPACING.xs },
  offlineStrip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.border,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  option: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeOption: { backgroundColor: colors.text, borderColor: colors.text },
  list: { flex: 1 },
  item: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  explanation: { paddingHorizontal: SPACING.xs },
}));
