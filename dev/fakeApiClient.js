export function createFakeApiClient() {
  return {};
}
