import { StyleSheet, View } from 'react-native';

import { useAppearance } from '@contexts/AppearanceContext';
import type { Band } from '@lib/quake/magnitude';

export function BandDot({ band }: { band: Band }) {
  const { colors } = useAppearance();
  return <View style={[styles.dot, { backgroundColor: colors.band[band] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
