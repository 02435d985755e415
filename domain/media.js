import * as v from 'valibot';

// A media id becomes a file name and a URL segment, so it has no dot, slash or percent sign.
export const mediaIdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9][a-z0-9-]{0,63}$/i));

/** Throws a ValiError when mediaId does not satisfy mediaIdSchema. */
export function getMediaFileName(mediaId) {
  return `${v.parse(mediaIdSchema, mediaId)}.m4a`;
}

/** The media id of a lesson or a sleep item equals its id. */
export function getMediaPath(mediaId) {
  return `/media/${mediaId}`;
}
