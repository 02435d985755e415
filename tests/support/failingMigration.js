import { MIGRATIONS } from '../../database/migrations/index.js';

/** The real migrations, then one that deletes every SOS session and throws. */
export const FAILING_MIGRATIONS = {
  ...MIGRATIONS,
  '999-failing': {
    async up(database) {
      await database.schema.createTable('partialTable').addColumn('id', 'text').execute();
      await database.deleteFrom('sosSessions').execute();
      throw new Error('simulated migration failure');
    },
  },
};
