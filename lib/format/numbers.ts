const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return integerFormat.format(Math.round(value) || 0);
}

/** Like `toFixed`, but never returns a negative zero. */
export function formatDecimal(value: number, fractionDigits: number): string {
  return (Number(value.toFixed(fractionDigits)) || 0).toFixed(fractionDigits);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${Math.round(count) === 1 ? singular : plural}`;
}
