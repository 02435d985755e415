export function EntitlementSync() {
  return null;
}
