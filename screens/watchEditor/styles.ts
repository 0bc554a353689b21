import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SIDE_PANE_WIDTH, SPACING } from '@lib/brand/metrics';

export const editorStyles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  fullForm: { flex: 1 },
  sideForm: { width: SIDE_PANE_WIDTH },
  inlineMap: { height: 260 },
  sideMap: { flex: 1, margin: SPACING.lg, marginLeft: 0 },
  radiusHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  fieldRow: { flexDirection: 'row', gap: SPACING.md },
  fieldColumn: { gap: SPACING.md },
  rowField: { flex: 1 },
});
