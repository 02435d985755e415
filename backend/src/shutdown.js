/** On SIGINT or SIGTERM, stops accepting requests and closes after those in progress. */
export function addGracefulShutdown(app, signalEmitter) {
  let isClosing = false;
  // A connection that becomes idle after app.close() would delay the exit by its keep-alive timeout.
  app.addHook('onResponse', async () => {
    if (isClosing) {
      app.server.closeIdleConnections();
    }
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    signalEmitter.once(signal, () => {
      isClosing = true;
      app.log.info({ signal }, 'Server closing');
      app.close();
    });
  }
}
