export function SosSettings() {
  return null;
}
