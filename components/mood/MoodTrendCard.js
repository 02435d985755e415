export function MoodTrendCard() {
  return null;
}
