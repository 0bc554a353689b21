import { View } from 'react-native';

import { createStylesHook } from '@hooks/createStylesHook';
import { applyOpacity } from '@lib/brand/colors';

import { getDiscStyle } from './MarkerFrame';

/** The user's position, or the watch area's pin. */
export function LocationMarker({ size }: { size: number }) {
  const styles = useStyles();
  return (
    <View style={[getDiscStyle(size), styles.outer]}>
      <View style={[getDiscStyle(size * 0.6), styles.inner]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  outer: { backgroundColor: applyOpacity(colors.location, 0.25) },
  inner: { backgroundColor: colors.location, borderWidth: 3, borderColor: colors.onBrand },
}));
