export async function up(database) {
  // One row for each user who holds a purchase, so deleting a user leaves no purchase data behind.
  await database.schema
    .createTable('entitlements')
    .addColumn('store', 'text', (column) => column.notNull())
    .addColumn('purchaseId', 'text', (column) => column.notNull())
    .addColumn('userId', 'uuid', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('productId', 'text', (column) => column.notNull())
    .addColumn('isActive', 'boolean', (column) => column.notNull())
    .addColumn('expiresAt', 'timestamptz')
    .addColumn('checkedAt', 'timestamptz', (column) => column.notNull())
    .addColumn('nextCheckAt', 'timestamptz', (column) => column.notNull())
    .addColumn('attachedAt', 'timestamptz', (column) => column.notNull())
    .addPrimaryKeyConstraint('entitlementsKey', ['store', 'purchaseId', 'userId'])
    .execute();
  await database.schema
    .createIndex('entitlementsByUser')
    .on('entitlements')
    .column('userId')
    .execute();
}
