/** Leaves each later query and mutation pending until failDatabase. */
export function stallDatabase(app) {
  return app.page.evaluate(() => {
    const { databaseConnection } = globalThis.services;
    const { promise, reject } = Promise.withResolvers();
    globalThis.getOriginalDatabase ??= databaseConnection.getDatabase;
    globalThis.rejectPendingQueries = reject;
    databaseConnection.getDatabase = () => promise;
  });
}

/** Rejects each pending and later query and mutation, until restoreDatabase. */
export function failDatabase(app) {
  return app.page.evaluate(() => {
    const { databaseConnection } = globalThis.services;
    const error = new Error('simulated database failure');
    globalThis.getOriginalDatabase ??= databaseConnection.getDatabase;
    databaseConnection.getDatabase = () => Promise.reject(error);
    globalThis.rejectPendingQueries?.(error);
  });
}

export function restoreDatabase(app) {
  return app.page.evaluate(() => {
    globalThis.services.databaseConnection.getDatabase = globalThis.getOriginalDatabase;
  });
}

/** Makes every later read and write of the table fail. */
export function dropTable(app, tableName) {
  return app.page.evaluate(async (name) => {
    const database = await globalThis.services.databaseConnection.getDatabase();
    await database.schema.dropTable(name).execute();
  }, tableName);
}
