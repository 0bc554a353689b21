export function clampNumber(value: number, min: number, max: number): number {
  if (value < min) return min;
  return value > max ? max : value;
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
