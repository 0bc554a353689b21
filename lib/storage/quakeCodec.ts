import * as v from 'valibot';

import { IMPACT_LEVELS, type Quake } from '@lib/quake/quake';

// Stored form: { templates, prefixes, rows }. A template holds the fields that many events share.

const templateSchema = v.object({
  magType: v.string(),
  status: v.picklist(['automatic', 'reviewed', 'deleted']),
  type: v.string(),
  tsunami: v.picklist([0, 1]),
  alert: v.nullable(v.picklist(IMPACT_LEVELS)),
});
type Template = v.InferOutput<typeof templateSchema>;

/** An index into `prefixes`, or the whole text when it does not end in the expected suffix. */
type PrefixedText = number | string;

type Row = [
  id: string,
  templateIndex: number,
  mag: number | null,
  place: string,
  time: number,
  updated: number,
  lon: number,
  lat: number,
  depthKm: number | null,
  sig: number,
  titleBeforePlace: PrefixedText,
  urlBeforeId: PrefixedText,
  felt?: number | null,
  mmi?: number | null,
  ids?: string[],
];

const documentSchema = v.object({
  templates: v.array(templateSchema),
  prefixes: v.array(v.string()),
  // Checked by `isWellFormed` after decoding, which keeps a schema out of the per-event loop.
  rows: v.custom<Row[]>(Array.isArray),
});

export function encodeQuakes(quakes: readonly Quake[]): string {
  const templates = createLookupTable<Template>();
  const prefixes = createLookupTable<string>();

  function encodePrefix(text: string, suffix: string): PrefixedText {
    if (!text.endsWith(suffix)) return text;
    const prefix = text.slice(0, text.length - suffix.length);
    return prefixes.getIndex(prefix, prefix);
  }

  const rows = quakes.map((quake) => {
    const { id, ids, place, magType, status, type, tsunami, alert, felt, mmi } = quake;
    const template = { magType, status, type, tsunami, alert };
    // `magType.length` keeps the key unambiguous whatever the two free-text fields contain.
    const templateKey = `${status},${tsunami},${alert},${magType.length},${magType}${type}`;
    const row: Row = [
      id,
      templates.getIndex(templateKey, template),
      quake.mag,
      place,
      quake.time,
      quake.updated,
      quake.lon,
      quake.lat,
      quake.depthKm,
      quake.sig,
      encodePrefix(quake.title, place),
      encodePrefix(quake.reportUrl, id),
    ];
    if (felt !== null || mmi !== null || ids.length > 1) row.push(felt, mmi);
    if (ids.length > 1) row.push(ids);
    return row;
  });
  return JSON.stringify({ templates: templates.values, prefixes: prefixes.values, rows });
}

/** Throws when `text` is not a well-formed result of `encodeQuakes`. */
export function decodeQuakes(text: string): Quake[] {
  const { templates, prefixes, rows } = v.parse(documentSchema, JSON.parse(text));

  // Indexed access, because array destructuring runs the iterator protocol.
  return rows.map((row, rowIndex) => {
    const id = row[0];
    const template = templates[row[1]];
    const place = row[3];
    const title = row[10];
    const url = row[11];
    const quake: Quake = {
      id,
      ids: row[14] ?? [id],
      mag: row[2],
      magType: template.magType,
      place,
      time: row[4],
      updated: row[5],
      lon: row[6],
      lat: row[7],
      depthKm: row[8],
      sig: row[9],
      status: template.status,
      type: template.type,
      title: typeof title === 'string' ? title : prefixes[title].concat(place),
      reportUrl: typeof url === 'string' ? url : prefixes[url].concat(id),
      tsunami: template.tsunami,
      felt: row[12] ?? null,
      mmi: row[13] ?? null,
      alert: template.alert,
    };
    if (!isWellFormed(quake))
      throw new TypeError(`rows[${rowIndex}] has a field of the wrong type`);
    return quake;
  });
}

function isWellFormed(quake: Quake): boolean {
  return (
    typeof quake.id === 'string' &&
    typeof quake.place === 'string' &&
    typeof quake.time === 'number' &&
    typeof quake.updated === 'number' &&
    typeof quake.lon === 'number' &&
    typeof quake.lat === 'number' &&
    typeof quake.sig === 'number' &&
    typeof (quake.mag ?? 0) === 'number' &&
    typeof (quake.depthKm ?? 0) === 'number' &&
    typeof (quake.felt ?? 0) === 'number' &&
    typeof (quake.mmi ?? 0) === 'number' &&
    quake.ids[0] === quake.id
  );
}

function createLookupTable<Value>() {
  const values: Value[] = [];
  const indexByKey = new Map<string, number>();

  function getIndex(key: string, value: Value): number {
    const index = indexByKey.get(key) ?? values.push(value) - 1;
    indexByKey.set(key, index);
    return index;
  }

  return { values, getIndex };
}
