export function ShareSummaryButton() {
  return null;
}
