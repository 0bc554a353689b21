import { StyleSheet } from 'react-native';

import { SPACING } from '@lib/brand/metrics';

export const detailStyles = StyleSheet.create({
  map: { height: 180 },
  hero: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  stackedHero: { alignItems: 'flex-start', gap: SPACING.md },
  heroTexts: { flexShrink: 1, gap: SPACING.sm, maxWidth: '100%' },
  heroMeta: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  fact: { gap: 2 },
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  linkTexts: { flex: 1 },
  chart: { gap: SPACING.xs },
});
