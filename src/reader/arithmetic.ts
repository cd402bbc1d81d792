export function clampValue(value: number, minimum: number, maximum: number): number {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values: number[]): number {
  return calculateSum(values) / values.length;
}
