import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { FieldResult } from './fieldResult';

const MAX_GRAPHEMES = 40;
// One grapheme can hold any number of combining marks, so the raw length needs its own bound.
const MAX_CODE_UNITS = 1000;
const INVISIBLE_PATTERN = /^[\s\u200B-\u200F\u2060]*$/;

export function parseAreaName(text: string): FieldResult<string> {
  const name = text.trim().replace(/\s+/g, ' ');
  if (INVISIBLE_PATTERN.test(name)) return { ok: false, message: 'Enter a name for this area.' };
  if (name.length > MAX_CODE_UNITS || countGraphemes(name) > MAX_GRAPHEMES) {
    return { ok: false, message: `Use ${MAX_GRAPHEMES} characters or fewer.` };
  }
  return { ok: true, value: name };
}
