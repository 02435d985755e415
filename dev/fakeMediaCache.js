export function createFakeMediaCache() {
  return {};
}
