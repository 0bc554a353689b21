import { useController } from 'react-hook-form';
import { Platform, type TextInputProps, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { TextField, type TextFieldProps } from '@components/ui/TextField';
import { useAppearance } from '@contexts/AppearanceContext';

import { editorStyles } from './styles';
import type { AreaForm } from './useAreaForm';

const COORDINATE_INPUT_PROPS: TextInputProps = {
  // The iOS decimal pad has no minus sign, and Android's numeric keyboard drops a pasted "S" or "W".
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
  autoCapitalize: 'characters',
  autoCorrect: false,
};

export function AreaFields({ control }: Pick<AreaForm, 'control'>) {
  const { isLargeText } = useAppearance();
  const fieldStyle = isLargeText ? undefined : editorStyles.rowField;
  return (
    <Card>
      <AreaField
        control={control}
        name="name"
        label="Name"
        placeholder="e.g. Home"
        autoCapitalize="words"
      />
      <View style={isLargeText ? editorStyles.fieldColumn : editorStyles.fieldRow}>
        <View style={fieldStyle}>
          <AreaField
            control={control}
            name="latitude"
            label="Latitude"
            {...COORDINATE_INPUT_PROPS}
          />
        </View>
        <View style={fieldStyle}>
          <AreaField
            control={control}
            name="longitude"
            label="Longitude"
            {...COORDINATE_INPUT_PROPS}
          />
        </View>
      </View>
      <AppText variant="caption" tone="muted">
        Tap the map, drag the pin, or type the centre here.
      </AppText>
    </Card>
  );
}

type FieldProps = TextFieldProps &
  Pick<AreaForm, 'control'> & { name: 'name' | 'latitude' | 'longitude' };

function AreaField({ control, name, ...textFieldProps }: FieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      returnKeyType="done"
      error={fieldState.error?.message}
    />
  );
}
