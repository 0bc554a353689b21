import * as v from 'valibot';

import { MIN_FETCH_INTERVAL_MS } from '@lib/feed/feedRepository';

const STORAGE_KEY = 'faultlight-preview/simulation';

const simulationFields = v.object({
  isFailing: v.fallback(v.boolean(), false),
  isDelayed: v.fallback(v.boolean(), false),
  areNoticesBlocked: v.fallback(v.boolean(), false),
  clockOffsetMs: v.fallback(v.number(), 0),
});
export type Simulation = v.InferOutput<typeof simulationFields>;

const storedSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), simulationFields),
  v.getFallbacks(simulationFields),
);

/** The dev panel's switches. They survive a reload, so that an offline start can be tried. */
export const simulation: Simulation = v.parse(
  storedSchema,
  window.sessionStorage.getItem(STORAGE_KEY),
);

export function updateSimulation(patch: Partial<Simulation>) {
  Object.assign(simulation, patch);
  window.sessionStorage.setItem(STORAGE_KEY, JSON.stringify(simulation));
}

export function skipFetchInterval() {
  updateSimulation({ clockOffsetMs: simulation.clockOffsetMs + MIN_FETCH_INTERVAL_MS + 1 });
}
