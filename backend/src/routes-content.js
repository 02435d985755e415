import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { isLocked } from '../../domain/access.js';
import { BUNDLED_CONTENT } from '../../domain/bundledContent.js';
import { getMediaFileName } from '../../domain/media.js';
import { hasPremium } from './entitlements.js';
import { HttpError } from './errors.js';

const MEDIA_DIRECTORY = fileURLToPath(new URL('../media', import.meta.url));

const MANIFEST_JSON = JSON.stringify(BUNDLED_CONTENT);
const MANIFEST_ETAG = `"${createHash('sha256').update(MANIFEST_JSON).digest('base64url')}"`;

const ITEMS_BY_MEDIA_ID = new Map(
  [...BUNDLED_CONTENT.lessons, ...BUNDLED_CONTENT.sleepItems]
    .filter((item) => item.audioUrl)
    .map((item) => [item.id, item]),
);

export async function registerContentRoutes(app, dependencies) {
  await app.register(fastifyStatic, { root: MEDIA_DIRECTORY, serve: false, cacheControl: false });

  app.get('/content/manifest', async (request, reply) => {
    reply.headers({ etag: MANIFEST_ETAG, 'cache-control': 'no-cache' });
    // The header can be a list, and a compressing proxy adds the W/ prefix.
    if (request.headers['if-none-match']?.includes(MANIFEST_ETAG)) {
      return reply.code(304).send();
    }
    return reply.type('application/json').send(MANIFEST_JSON);
  });

  app.get('/media/:id', { onRequest: app.identifyUser }, async (request, reply) => {
    const item = ITEMS_BY_MEDIA_ID.get(request.params.id);
    if (!item) {
      throw new HttpError(404, 'media_not_found', 'params.id matches no item with an audioUrl');
    }
    // hasPremium can wait for a store, which must not delay free media.
    const requiresPremium = isLocked(item, { hasPremium: false });
    if (requiresPremium && !(await hasPremium(request, dependencies))) {
      throw new HttpError(403, 'premium_required', `Media ${item.id} requires premium`);
    }
    // A shared cache must not serve premium media to another user.
    reply.header('cache-control', item.free ? 'public, max-age=86400' : 'private, no-cache');
    return reply.sendFile(getMediaFileName(item.id));
  });
}
