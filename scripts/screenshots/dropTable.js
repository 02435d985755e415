/** Makes every later read and write of the table fail. */
export function dropTable(app, tableName) {
  return app.page.evaluate(async (name) => {
    const database = await globalThis.services.databaseConnection.getDatabase();
    await database.schema.dropTable(name).execute();
  }, tableName);
}
