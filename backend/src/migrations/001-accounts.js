import { sql } from 'kysely';

export async function up(database) {
  await database.schema
    .createTable('users')
    .addColumn('id', 'uuid', (column) => column.primaryKey().defaultTo(sql`gen_random_uuid()`))
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('createdAt', 'timestamptz', (column) => column.notNull())
    .execute();

  await database.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'uuid', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('expiresAt', 'timestamptz', (column) => column.notNull())
    .execute();
  await database.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await database.schema
    .createIndex('sessionsByExpiry')
    .on('sessions')
    .column('expiresAt')
    .execute();

  await database.schema
    .createTable('signInCodes')
    .addColumn('emailHash', 'text', (column) => column.primaryKey())
    .addColumn('codeHash', 'text', (column) => column.notNull())
    .addColumn('attemptCount', 'integer', (column) => column.notNull())
    .addColumn('expiresAt', 'timestamptz', (column) => column.notNull())
    .execute();
}
