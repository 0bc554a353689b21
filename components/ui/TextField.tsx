import type { Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAppearance } from '@contexts/AppearanceContext';
import { createStylesHook } from '@hooks/createStylesHook';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@lib/brand/metrics';
import { TEXT_VARIANTS } from '@lib/brand/typography';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

export type TextFieldProps = TextInputProps & {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
};

export function TextField({ label, error, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useAppearance();
  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        aria-label={label}
        accessibilityHint={error}
        placeholderTextColor={colors.muted}
        style={[styles.input, error !== undefined && styles.invalid]}
      />
      {error !== undefined && <ErrorText message={error} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  invalid: { borderColor: colors.danger },
}));
