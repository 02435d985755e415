import { sql } from '../kysely.cjs';
import { setNotNull, setPrimaryKey } from './columns.js';

export async function up(database) {
  // A source has a row only if its last successful check found a purchase.
  await database.schema
    .createTable('entitlements')
    .addColumn('source', 'text', setPrimaryKey)
    .addColumn('store', 'text', setNotNull)
    .addColumn('productId', 'text', setNotNull)
    .addColumn('token', 'text')
    .addColumn('expiresAt', 'integer')
    .addColumn('checkedAt', 'integer', setNotNull)
    .addCheckConstraint('entitlementSource', sql`source in ('store', 'account')`)
    .addCheckConstraint('entitlementStore', sql`store in ('apple', 'google')`)
    .execute();
}
