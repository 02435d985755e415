export function createFakeBrowserMediaCache() {
  return {};
}
