export function AdvancedInsights() {
  return null;
}
