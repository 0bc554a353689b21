import { StyleSheet, Text, type TextProps } from 'react-native';

import { createStylesHook } from '@hooks/createStylesHook';
import { TEXT_VARIANTS, type TextVariant } from '@lib/brand/typography';

export type Tone = 'text' | 'muted' | 'danger' | 'background' | 'onBrand' | 'onLocation';

type Props = TextProps & { variant?: TextVariant; tone?: Tone };

export function AppText({ variant = 'body', tone = 'text', style, ...textProps }: Props) {
  const toneStyles = useToneStyles();
  return <Text {...textProps} style={[styles.base, styles[variant], toneStyles[tone], style]} />;
}

// `flexShrink` lets text inside a row wrap instead of overflowing.
const styles = StyleSheet.create({ base: { flexShrink: 1, maxWidth: '100%' }, ...TEXT_VARIANTS });

const useToneStyles = createStylesHook((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  danger: { color: colors.danger },
  background: { color: colors.background },
  onBrand: { color: colors.onBrand },
  onLocation: { color: colors.onLocation },
}));
