import { sql } from '../kysely.cjs';
import { setNotNull, setPrimaryKey } from './columns.js';

const setCheck = (condition) => (column) => column.notNull().check(condition);

function buildEntryTable(database, tableName) {
  return database.schema
    .createTable(tableName)
    .addColumn('id', 'text', setPrimaryKey)
    .addColumn('createdAt', 'integer', setNotNull)
    .addColumn('utcOffsetMinutes', 'integer', setNotNull)
    .addColumn('updatedAt', 'integer', setNotNull);
}

function createIndex(database, { indexName, tableName, columns }) {
  return database.schema.createIndex(indexName).on(tableName).columns(columns).execute();
}

const INDEXES = [
  { indexName: 'moodCheckInsByCreation', tableName: 'moodCheckIns', columns: ['createdAt', 'id'] },
  { indexName: 'moodCheckInsByDate', tableName: 'moodCheckIns', columns: ['localDate', 'score'] },
  {
    indexName: 'journalEntriesByCreation',
    tableName: 'journalEntries',
    columns: ['createdAt', 'id'],
  },
  {
    indexName: 'thoughtRecordsByCreation',
    tableName: 'thoughtRecords',
    columns: ['createdAt', 'id'],
  },
  { indexName: 'worriesByStatus', tableName: 'worries', columns: ['status', 'createdAt', 'id'] },
];

export async function up(database) {
  // `tags` is a JSON array of strings, which json_each expands for aggregation.
  await buildEntryTable(database, 'moodCheckIns')
    .addColumn('localDate', 'text', setNotNull)
    .addColumn('score', 'integer', setCheck(sql`score between 1 and 5`))
    .addColumn('tags', 'text', setCheck(sql`json_type(tags) = 'array'`))
    .addColumn('note', 'text', setNotNull)
    .execute();

  await buildEntryTable(database, 'journalEntries')
    .addColumn('title', 'text', setNotNull)
    .addColumn('body', 'text', setNotNull)
    .execute();

  await buildEntryTable(database, 'thoughtRecords')
    .addColumn('situation', 'text', setNotNull)
    .addColumn('thought', 'text', setNotNull)
    .addColumn('emotion', 'text', setNotNull)
    .addColumn('intensityBefore', 'integer', setCheck(sql`intensityBefore between 0 and 100`))
    .addColumn('evidenceFor', 'text', setNotNull)
    .addColumn('evidenceAgainst', 'text', setNotNull)
    .addColumn('balancedThought', 'text', setNotNull)
    .addColumn('intensityAfter', 'integer', setCheck(sql`intensityAfter between 0 and 100`))
    .execute();

  await buildEntryTable(database, 'worries')
    .addColumn('text', 'text', setNotNull)
    .addColumn('isActionable', 'integer', setCheck(sql`isActionable in (0, 1)`))
    .addColumn('plan', 'text')
    .addColumn('planAt', 'integer')
    .addColumn('isReminderEnabled', 'integer', setCheck(sql`isReminderEnabled in (0, 1)`))
    .addColumn('status', 'text', setCheck(sql`status in ('open', 'done', 'let_go')`))
    .execute();

  // One row per item, so that merging two plans keeps the items of both.
  await buildEntryTable(database, 'safetyPlan')
    .addColumn(
      'section',
      'text',
      setCheck(
        sql`section in ('warningSigns', 'copingSteps', 'reasons', 'contacts', 'safetySteps')`,
      ),
    )
    .addColumn('text', 'text', setNotNull)
    .addColumn('phoneNumber', 'text', (column) =>
      column.check(sql`(phoneNumber is not null) = (section = 'contacts')`),
    )
    .execute();

  for (const index of INDEXES) {
    await createIndex(database, index);
  }
}
