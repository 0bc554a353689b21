import { type PropsWithChildren, useCallback, useMemo, useRef, useState } from 'react';

import type { QuakeRecord } from '@lib/feed/types';
import type { LatLon } from '@lib/geo/coordinates';

import { createRequiredContext } from './createRequiredContext';

/** What the screens hand to each other, since route parameters hold only ids. */
type SelectionValue = {
  /** Main centres its map on each new object. */
  selection: QuakeRecord | null;
  setSelection(selection: QuakeRecord | null): void;
  /** The events whose detail was opened. The loaded feed does not always contain them. */
  openedRecords: Map<string, QuakeRecord>;
  /** The centre of Main's map. It is not state, so that a pan re-renders no consumer. */
  getMapCenter(): LatLon | null;
  setMapCenter(center: LatLon): void;
};

const [SelectionContext, useSelection] = createRequiredContext<SelectionValue>('SelectionContext');
export { useSelection };

export function SelectionProvider({ children }: PropsWithChildren) {
  const [selection, setSelection] = useState<QuakeRecord | null>(null);
  const [openedRecords] = useState(() => new Map<string, QuakeRecord>());
  const mapCenterRef = useRef<LatLon | null>(null);
  const getMapCenter = useCallback(() => mapCenterRef.current, []);
  const setMapCenter = useCallback((center: LatLon) => {
    mapCenterRef.current = center;
  }, []);

  const value = useMemo(
    () => ({ selection, setSelection, openedRecords, getMapCenter, setMapCenter }),
    [selection, openedRecords, getMapCenter, setMapCenter],
  );
  return <SelectionContext value={value}>{children}</SelectionContext>;
}
