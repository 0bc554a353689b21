import { View } from 'react-native';

import { createStylesHook } from '@hooks/createStylesHook';
import { RADII, SPACING } from '@lib/brand/metrics';

import { ROW_TILE_SIZE } from './MagnitudeTile';
import { useRowStyles } from './rowStyles';

const ROW_COUNT = 6;
const LINE_WIDTHS = ['85%', '30%', '55%'] as const;

export function QuakeRowSkeletons() {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading events" style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={rowStyles.row}>
          <View style={styles.tile} />
          <View style={rowStyles.body}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: SPACING.sm },
  tile: {
    width: ROW_TILE_SIZE,
    height: ROW_TILE_SIZE,
    borderRadius: RADII.button,
    backgroundColor: colors.border,
  },
  line: { height: 12, marginVertical: 3, borderRadius: RADII.pill, backgroundColor: colors.border },
}));
