import { wrapLongitude } from '@lib/geo/coordinates';
import { IMPACT_LEVELS, type ImpactLevel, type Quake } from '@lib/quake/quake';

// Plain type checks keep a schema library out of the per-event loop.
// The usual value of a field is tested inline, because a call is expensive without a JIT.

/** Any JSON value fits this shape, because reading a property of a primitive yields undefined. */
export type UncheckedFeature = {
  id?: unknown;
  properties?: Record<string, unknown> | null;
  geometry?: { coordinates?: unknown } | null;
} | null;

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

export function isTimestamp(value: unknown): value is number {
  return typeof value === 'number' && value > 0 && value < MAX_TIMESTAMP;
}

/** Returns null when the feature has no usable id, time or position. */
export function parseFeature(feature: UncheckedFeature): Quake | null {
  const id = feature?.id;
  const fields = feature?.properties;
  const coordinates = feature?.geometry?.coordinates;
  if (typeof id !== 'string' || id === '' || !fields || !Array.isArray(coordinates)) return null;

  const { time, updated, magType, place, status, type, title, url, felt, mmi, alert } = fields;
  const lon: unknown = coordinates[0];
  const lat: unknown = coordinates[1];
  if (!isTimestamp(time) || typeof lon !== 'number' || typeof lat !== 'number') return null;
  if (lat < -90 || lat > 90 || lon < -360 || lon > 360) return null;

  return {
    id,
    ids: parseIds(id, fields.ids),
    mag: parseNumber(fields.mag),
    magType: typeof magType === 'string' ? magType : '',
    place: typeof place === 'string' ? place : '',
    time,
    updated: isTimestamp(updated) ? updated : time,
    lon: wrapLongitude(lon) || 0,
    lat: lat || 0,
    depthKm: parseNumber(coordinates[2]),
    sig: parseNumber(fields.sig) ?? 0,
    status: status === 'reviewed' || status === 'automatic' ? status : parseStatus(status),
    type: typeof type === 'string' && type !== '' ? type : 'earthquake',
    title: typeof title === 'string' ? title : '',
    reportUrl: typeof url === 'string' ? url : '',
    tsunami: fields.tsunami === 1 ? 1 : 0,
    felt: felt === null ? null : parseNumber(felt),
    mmi: mmi === null ? null : parseNumber(mmi),
    alert: typeof alert === 'string' ? parseImpactLevel(alert) : null,
  };
}

function parseNumber(value: unknown): number | null {
  // `|| 0` normalises -0, which JSON.stringify cannot store.
  return typeof value === 'number' && Number.isFinite(value) ? value || 0 : null;
}

/** `idList` has the form ",a,b,", in any order and with optional empty items. */
function parseIds(id: string, idList: unknown): string[] {
  if (typeof idList !== 'string') return [id];
  const hasOnlyOwnId = idList.length === id.length + 2 && idList.includes(id);
  if (hasOnlyOwnId) return [id];
  return [id, ...idList.split(',').filter((otherId) => otherId !== '' && otherId !== id)];
}

function parseStatus(value: unknown): Quake['status'] {
  const status = typeof value === 'string' ? value.toLowerCase() : '';
  return status === 'reviewed' || status === 'deleted' ? status : 'automatic';
}

function parseImpactLevel(text: string): ImpactLevel | null {
  return IMPACT_LEVELS.find((level) => level === text.toLowerCase()) ?? null;
}
