export function clampValue(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value));
}

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}
