export function countCodePoints(text) {
  return Array.from(text).length;
}
