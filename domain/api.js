/** Carries the device's offset east of UTC, from which the server derives the local date. */
export const UTC_OFFSET_HEADER = 'x-utc-offset-minutes';
