import { type RefObject, useEffect, useState } from 'react';

/** In a browser, the navigator hides a covered screen with `display: none`. */
export function useIsDisplayed(elementRef: RefObject<HTMLElement | null>): boolean {
  const [isDisplayed, setIsDisplayed] = useState(true);
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setIsDisplayed(entry.contentRect.width > 0));
    if (elementRef.current) observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);
  return isDisplayed;
}
