export function createFakeBrowserDocuments() {
  return {};
}
