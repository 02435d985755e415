export function PlanSettingsRow() {
  return null;
}
