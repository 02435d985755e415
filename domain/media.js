import * as v from 'valibot';

export const MEDIA_EXTENSION = '.m4a';

// A media id becomes a file name and a URL segment, so it has no dot, slash or percent sign.
export const mediaIdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9][a-z0-9-]{0,63}$/i));

/** Throws a ValiError when mediaId does not satisfy mediaIdSchema. */
export function getMediaFileName(mediaId) {
  return `${v.parse(mediaIdSchema, mediaId)}${MEDIA_EXTENSION}`;
}

/** The media id of a lesson or a sleep item equals its id. */
export function getMediaPath(mediaId) {
  return `/media/${mediaId}`;
}
