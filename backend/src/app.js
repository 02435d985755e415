import Fastify from 'fastify';
import * as v from 'valibot';
import { addAuthentication } from './authentication.js';
import { HttpError, handleError } from './errors.js';
import { addRateLimiting } from './rateLimits.js';
import { registerAuthRoutes } from './routes-auth.js';
import { registerCompanionRoutes } from './routes-companion.js';
import { registerContentRoutes } from './routes-content.js';
import { registerEntitlementRoutes } from './routes-entitlement.js';
import { registerHealthRoutes } from './routes-health.js';

/** Request schemas are valibot schemas, so that routes share the rules in domain/ with the app. */
function compileValidator({ schema, httpPart }) {
  return (input) => {
    const result = v.safeParse(schema, input, { abortEarly: true });
    if (result.success) {
      return { value: result.output };
    }
    // valibot's own message quotes the received value, which can be message text.
    const [issue] = result.issues;
    const path = [httpPart, v.getDotPath(issue)].filter(Boolean).join('.');
    return {
      error: new HttpError(400, 'invalid_request', `${path} failed the ${issue.type} rule`),
    };
  };
}

/** The HTTP cache of iOS would write tokens and replies to disk. A route can replace the header. */
async function disableCaching(request, reply) {
  reply.header('cache-control', 'no-store');
}

/**
 * `dependencies` is { database, clock, mailer, companionModel, purchaseVerifier, configuration },
 * and `configuration` is { hashSecret, trustProxy, logger }. Every route plugin receives them.
 */
export function buildApp(dependencies) {
  const { logger, trustProxy } = dependencies.configuration;
  const app = Fastify({ logger, trustProxy });

  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(handleError);
  app.addHook('onRequest', disableCaching);
  addAuthentication(app, dependencies);
  addRateLimiting(app, dependencies);

  app.register(registerAuthRoutes, dependencies);
  app.register(registerCompanionRoutes, dependencies);
  app.register(registerContentRoutes, dependencies);
  app.register(registerEntitlementRoutes, dependencies);
  app.register(registerHealthRoutes, dependencies);
  return app;
}
