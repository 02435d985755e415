import { getLocalDate } from '../utils/dates.js';

export function getCreationTimestamp({ createdAt, utcOffsetMinutes }) {
  return { epochMs: createdAt, utcOffsetMinutes };
}

export function getCreationDate(entry) {
  return getLocalDate(getCreationTimestamp(entry));
}
