import { View } from 'react-native';

import { createStylesHook } from '@hooks/createStylesHook';
import { RADII, SPACING } from '@lib/brand/metrics';

import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

type Props<Value> = {
  label: string;
  values: readonly Value[];
  selected: Value;
  formatValue(value: Value): string;
  onSelect(value: Value): void;
};

export function ChoiceGroup<Value extends string | number>(props: Props<Value>) {
  const { label, values, selected, formatValue, onSelect } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((value) => (
        <TouchTarget
          key={value}
          role="radio"
          label={formatValue(value)}
          aria-checked={value === selected}
          onPress={() => onSelect(value)}
          style={[styles.choice, value === selected && styles.selected]}
        >
          <AppText variant="label" tone={value === selected ? 'onBrand' : 'text'}>
            {formatValue(value)}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: {
    flexGrow: 1,
    // At most four choices share a line.
    minWidth: '21%',
    maxWidth: '100%',
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
}));
