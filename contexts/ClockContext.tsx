import { type PropsWithChildren, useEffect, useState } from 'react';

import { useForegroundEffect } from '@hooks/useForegroundEffect';
import { SECOND_MS } from '@lib/time';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

const TICK_INTERVAL_MS = 30 * SECOND_MS;

const [ClockContext, useNow] = createRequiredContext<number>('ClockContext');
export { useNow };

/** Drives every relative time from one timer. */
export function ClockProvider({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime());

  useForegroundEffect(() => setNow(clock.getTime()));
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return <ClockContext value={now}>{children}</ClockContext>;
}
