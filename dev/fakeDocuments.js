export function createFakeDocuments() {
  return {};
}
