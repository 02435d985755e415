import { sql } from 'kysely';
import { HttpError } from './errors.js';

export async function registerHealthRoutes(app, { database }) {
  app.get('/health', { logLevel: 'warn' }, async () => {
    try {
      await sql`select 1`.execute(database);
    } catch (error) {
      throw new HttpError(503, 'database_unavailable', 'Database query failed', { cause: error });
    }
    return { status: 'ok' };
  });
}
