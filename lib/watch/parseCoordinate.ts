import type { FieldResult } from './fieldResult';

const AXES = {
  latitude: { label: 'Latitude', limit: 90, positive: 'N', negative: 'S', example: '35.68' },
  longitude: { label: 'Longitude', limit: 180, positive: 'E', negative: 'W', example: '139.69' },
};
export type Axis = keyof typeof AXES;

const MAX_INPUT_LENGTH = 64;
const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const ANGLE = `${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const COORDINATE_PATTERN = new RegExp(`^([NSEW])? ?([+-])? ?${ANGLE} ?([NSEW])?$`);
const PAIR_PATTERN = /\d[.,]\d+[° NS]*[,; ][ +-]*\d+[.,]\d/;

/** Accepts decimal degrees or degrees, minutes and seconds, with a sign or a hemisphere letter. */
export function parseCoordinate(text: string, axis: Axis): FieldResult<number> {
  const { label, limit, positive, negative, example } = AXES[axis];
  const formatError = createError(`Enter a number, such as ${example} or 33.4° ${negative}.`);
  const input = normalizeInput(text);
  if (input === '') return createError(`Enter a ${axis}, such as ${example}.`);
  if (input.length > MAX_INPUT_LENGTH) return formatError;
  if (PAIR_PATTERN.test(input)) {
    return createError(`This looks like two coordinates. Enter only the ${axis} here.`);
  }
  const match = COORDINATE_PATTERN.exec(input);
  if (!match) return formatError;

  const [, leadingLetter = '', sign, degrees, minutes = '0', seconds = '0', trailingLetter = ''] =
    match;
  const hemisphere = leadingLetter + trailingLetter;
  if (!['', positive, negative].includes(hemisphere)) {
    return createError(`${label} takes ${positive} or ${negative}, not ${hemisphere}.`);
  }
  if (sign && hemisphere) return createError(`Use a sign or ${hemisphere}, not both.`);
  if (parseDecimal(minutes) >= 60 || parseDecimal(seconds) >= 60) {
    return createError('Minutes and seconds must be under 60.');
  }

  const angle = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  if (angle > limit) return createError(`${label} must be between −${limit} and ${limit}.`);
  // Six decimals are about 10 cm, and never print in exponent notation.
  const rounded = Number(angle.toFixed(6));
  const isNegative = rounded > 0 && (sign === '-' || hemisphere === negative);
  return { ok: true, value: isNegative ? -rounded : rounded };
}

/** Maps the characters that phone keyboards and web pages produce to their ASCII forms. */
function normalizeInput(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (arabicDigit) =>
      String(arabicDigit.charCodeAt(0) % 16),
    )
    .replace(/\u066B/g, '.')
    .replace(/[−‐‒–—]/g, '-')
    .replace(/[′‘’]/g, "'")
    .replace(/''|[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase()
    .replace(/NORTH|SOUTH|EAST|WEST/, (word) => word[0]);
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function createError(message: string): FieldResult<number> {
  return { ok: false, message };
}
