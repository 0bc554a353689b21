import { type PropsWithChildren, useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useForegroundEffect } from '@hooks/useForegroundEffect';
import { useUpdateSettings } from '@hooks/useSettings';
import type { LatLon } from '@lib/geo/coordinates';
import type { LocationFailure, LocationResult } from '@lib/services';
import type { Scope } from '@lib/storage/schemas';
import { MINUTE_MS } from '@lib/time';

import { createRequiredContext } from './createRequiredContext';
import { useRuntime, useServices } from './ServicesContext';

type PositionState = {
  /** This state is the only copy of the user's position. It must never be stored or logged. */
  position: LatLon | null;
  failure: LocationFailure | null;
  wasLocatedSinceLaunch: boolean;
};

type PositionValue = PositionState & {
  /** Every change of scope goes through here, so that leaving Near me cancels a pending fix. */
  selectScope(scope: Scope): void;
  dismissFailure(): void;
};

const [PositionContext, usePosition] = createRequiredContext<PositionValue>('PositionContext');
export { usePosition };

const POSITION_LIFETIME_MS = 30 * MINUTE_MS;

const INITIAL_STATE: PositionState = {
  position: null,
  failure: null,
  wasLocatedSinceLaunch: false,
};

export function PositionProvider({ children }: PropsWithChildren) {
  const { location, clock } = useServices();
  const { settingsStore } = useRuntime();
  const updateSettings = useUpdateSettings();
  const [state, setState] = useState(INITIAL_STATE);
  const pendingRequest = useRef<Promise<LocationResult> | null>(null);
  const locatedAt = useRef(0);

  const requestPosition = useCallback(
    (options: { canPrompt: boolean }) => {
      const request = location.getPosition(options);
      pendingRequest.current = request;
      void request.then((result) => {
        if (pendingRequest.current !== request) return;
        pendingRequest.current = null;
        locatedAt.current = clock.getTime();
        setState((previous) => applyResult(previous, result));
        updateSettings({ scope: result.ok ? 'near' : 'world' });
      });
    },
    [location, clock, updateSettings],
  );

  useEffect(() => {
    if (settingsStore.getValue().scope === 'near') requestPosition({ canPrompt: false });
  }, [settingsStore, requestPosition]);

  // The user may have travelled, or granted the permission in the system settings.
  useForegroundEffect(() => {
    const isExpired = clock.getTime() - locatedAt.current > POSITION_LIFETIME_MS;
    if (state.position && isExpired) setState({ ...state, position: null });
    const needsPosition = settingsStore.getValue().scope === 'near' || state.failure !== null;
    if (needsPosition && !pendingRequest.current) requestPosition({ canPrompt: false });
  });

  const value = useMemo<PositionValue>(() => {
    function dismissFailure() {
      pendingRequest.current = null;
      setState((previous) => ({ ...previous, failure: null }));
    }
    function selectScope(scope: Scope) {
      dismissFailure();
      updateSettings({ scope });
      if (scope === 'near') requestPosition({ canPrompt: true });
    }
    return { ...state, selectScope, dismissFailure };
  }, [state, updateSettings, requestPosition]);

  return <PositionContext value={value}>{children}</PositionContext>;
}

function applyResult(previous: PositionState, result: LocationResult): PositionState {
  if (!result.ok) return { ...previous, position: null, failure: result.failure };
  const { position } = result;
  // Keeping the previous object avoids ranking the list again.
  const isUnchanged =
    previous.position?.lat === position.lat && previous.position.lon === position.lon;
  return isUnchanged ? previous : { position, failure: null, wasLocatedSinceLaunch: true };
}
