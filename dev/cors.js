/** The browser preview is served from another port, so its requests are cross-origin. */
export function allowCrossOriginRequests(app) {
  app.addHook('onSend', async (request, reply) => {
    reply.headers({ 'access-control-allow-origin': '*', 'access-control-expose-headers': '*' });
  });
  app.options('*', async (request, reply) =>
    reply
      .code(204)
      .headers({
        // The wildcard does not cover Authorization.
        'access-control-allow-headers': 'authorization, *',
        'access-control-allow-methods': '*',
      })
      .send(),
  );
}
