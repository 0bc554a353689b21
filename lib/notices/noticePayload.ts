import * as v from 'valibot';

import type { Quake } from '@lib/quake/quake';
import { decodeQuakes, encodeQuakes } from '@lib/storage/quakeCodec';
import { timestampSchema } from '@lib/storage/schemas';

/** A notice carries its event, so that a tap works offline and under any filter. */
export type NoticePayload =
  { kind: 'quake'; quake: Quake; fetchedAt: number } | { kind: 'summary' };

const encodedQuakeSchema = v.object({
  version: v.literal(1),
  quakes: v.string(),
  fetchedAt: timestampSchema,
});

/** Uses only strings and numbers, because an iOS notification cannot hold a null. */
export function encodePayload(payload: NoticePayload): Record<string, string | number> {
  if (payload.kind === 'summary') return { version: 1 };
  return { version: 1, quakes: encodeQuakes([payload.quake]), fetchedAt: payload.fetchedAt };
}

/** Data without a readable event decodes as a summary, which opens the watch area. */
export function decodePayload(data: unknown): NoticePayload {
  try {
    const { quakes, fetchedAt } = v.parse(encodedQuakeSchema, data);
    const quake = decodeQuakes(quakes).at(0);
    return quake ? { kind: 'quake', quake, fetchedAt } : { kind: 'summary' };
  } catch {
    return { kind: 'summary' };
  }
}
