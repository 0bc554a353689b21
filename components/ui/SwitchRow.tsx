import { Switch } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '@contexts/AppearanceContext';
import { MIN_TOUCH_SIZE, SPACING } from '@lib/brand/metrics';

import { AppText } from './AppText';

type Props = { label: string; isOn: boolean; onChange(isOn: boolean): void };

export function SwitchRow({ label, isOn, onChange }: Props) {
  const { colors } = useAppearance();
  // RNEUI would give the thumb the colour of the track.
  const thumbColors = { thumbColor: colors.onBrand, activeThumbColor: colors.onBrand };
  return (
    <View style={styles.row}>
      <AppText aria-hidden onPress={() => onChange(!isOn)} style={styles.label}>
        {label}
      </AppText>
      <Switch
        // Unlike View, Switch does not translate aria-label.
        accessibilityLabel={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.brand }}
        {...thumbColors}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1, paddingVertical: SPACING.md },
});
