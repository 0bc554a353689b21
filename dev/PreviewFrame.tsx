import { type PropsWithChildren, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

export const STATUS_BAR_HEIGHT = 26;
const INSETS = { top: STATUS_BAR_HEIGHT, right: 0, bottom: 0, left: 0 };

/** Simulates a status bar. The app keeps clear of it, so the source tag can sit there. */
export function PreviewFrame({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
