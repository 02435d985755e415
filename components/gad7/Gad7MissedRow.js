export function Gad7MissedRow() {
  return null;
}
