import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Layout events are asynchronous, and FlashList throws on one whose index is past the end of a
 * list that has since shrunk. This cell forwards them only to its current handler, while mounted.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => handlerRef.current?.(event)} />;
}
