export function createFakeTokenStore() {
  return {};
}
