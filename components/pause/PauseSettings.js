export function PauseSettings() {
  return null;
}
