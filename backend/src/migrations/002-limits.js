export async function up(database) {
  await database.schema
    .createTable('rateLimits')
    .addColumn('keyHash', 'text', (column) => column.primaryKey())
    .addColumn('requestCount', 'integer', (column) => column.notNull())
    .addColumn('expiresAt', 'timestamptz', (column) => column.notNull())
    .execute();

  await database.schema
    .createTable('messageCounts')
    .addColumn('userId', 'uuid', (column) =>
      column.primaryKey().references('users.id').onDelete('cascade'),
    )
    // pg would parse a `date` column into an instant in the server's time zone.
    .addColumn('localDate', 'text', (column) => column.notNull())
    .addColumn('messageCount', 'integer', (column) => column.notNull())
    .execute();
}
