export const IMPACT_LEVELS = ['green', 'yellow', 'orange', 'red', 'pending'] as const;
export type ImpactLevel = (typeof IMPACT_LEVELS)[number];

/** One published event. Field names follow the USGS feed; times are epoch milliseconds. */
export type Quake = {
  /** The preferred id. USGS can replace it with another member of `ids` between two fetches. */
  id: string;
  /** Every id of the event, with `id` first. */
  ids: string[];
  mag: number | null;
  magType: string;
  place: string;
  time: number;
  updated: number;
  lon: number;
  lat: number;
  /** Negative above sea level. */
  depthKm: number | null;
  sig: number;
  status: 'automatic' | 'reviewed' | 'deleted';
  type: string;
  title: string;
  reportUrl: string;
  /** Marks a large event in an oceanic region, not a tsunami, so it is never displayed. */
  tsunami: 0 | 1;
  /** Number of "Did You Feel It?" reports. */
  felt: number | null;
  /** Maximum estimated Modified Mercalli intensity. */
  mmi: number | null;
  /** PAGER impact level. */
  alert: ImpactLevel | null;
};
