export function SafetyPlanView() {
  return null;
}
