export function StorageMaintenance() {
  return null;
}
