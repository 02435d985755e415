import { setDefaultZero, setNotNull, setPrimaryKey } from './columns.js';

export async function up(database) {
  await database.schema
    .createTable('profile')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('onboardedAt', 'integer', setNotNull)
    .addColumn('utcOffsetMinutes', 'integer', setNotNull)
    .addColumn('pausedAt', 'integer')
    .addColumn('streakCount', 'integer', setDefaultZero)
    .addColumn('streakLastDay', 'text')
    .addColumn('coins', 'integer', setDefaultZero)
    .execute();
  await database.schema
    .createTable('pet')
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('breed', 'text', setNotNull)
    .addColumn('name', 'text', setNotNull)
    .addColumn('energy', 'integer', setDefaultZero)
    .execute();
}
