/** `activity` is { kind, timestamp }. `kind` is 'checkin', 'breathe', 'lesson', 'journal', 'thought' or 'worry'. */
export async function recordActivity() {}
