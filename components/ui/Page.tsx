import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@lib/brand/metrics';

import { COLUMN_STYLE } from './surfaceStyles';

/** A screen's root view, inside the safe area. */
export function Page({ testID, children }: PropsWithChildren<{ testID?: string }>) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <View testID={testID} style={[pageStyles.page, padding]}>
      {children}
    </View>
  );
}

export function PageContent({ isCentered, children }: PropsWithChildren<{ isCentered?: boolean }>) {
  return (
    // Focusable, so that a keyboard can scroll content that has no controls.
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[pageStyles.content, isCentered && pageStyles.centered]}
    >
      {children}
    </ScrollView>
  );
}

export const pageStyles = StyleSheet.create({
  page: { flex: 1 },
  content: { ...COLUMN_STYLE, gap: SPACING.md, padding: SPACING.lg },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
