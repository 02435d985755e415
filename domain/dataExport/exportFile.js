import * as v from 'valibot';
import { parseSettings } from '../settings.js';
import { timestampSchema } from './rowSchemas.js';
import { EXPORTED_TABLES } from './tables.js';

const APP_IDENTIFIER = 'stillpaw';
const APP_FIELD_PATTERN = new RegExp(`"app"\\s*:\\s*"${APP_IDENTIFIER}"`);

/** Increment it when an exported table changes, and convert older files in parseExport. */
const FORMAT_VERSION = 1;

export const MAXIMUM_FILE_MEGABYTES = 100;
const MAXIMUM_FILE_BYTE_COUNT = MAXIMUM_FILE_MEGABYTES * 1_000_000;

const SINGLE_ROW_TABLE_NAMES = ['profile', 'pet'];

function createTableSchema({ tableName, rowSchema }) {
  const rowsSchema = v.array(rowSchema);
  return SINGLE_ROW_TABLE_NAMES.includes(tableName) ? v.pipe(rowsSchema, v.length(1)) : rowsSchema;
}

const exportSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  settings: v.pipe(v.looseObject({}), v.transform(parseSettings)),
  tables: v.object(
    Object.fromEntries(EXPORTED_TABLES.map((table) => [table.tableName, createTableSchema(table)])),
  ),
});

/**
 * `code` is 'tooLarge', 'empty', 'unrecognized', 'malformed', 'newerVersion' or 'invalidValue'. For
 * the last, `path` locates the value, for example ['tables', 'pet', 0, 'breed'].
 */
export class ExportFileError extends Error {
  constructor(code, path = []) {
    super(`Export file rejected with code ${code} at path [${path.join(', ')}]`);
    this.code = code;
    this.path = path;
  }
}

export function serializeExport({ tables, settings, timestamp }) {
  const header = { app: APP_IDENTIFIER, formatVersion: FORMAT_VERSION, exportedAt: timestamp };
  return JSON.stringify({ ...header, settings, tables }, null, 2);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new ExportFileError(APP_FIELD_PATTERN.test(text) ? 'malformed' : 'unrecognized');
  }
}

function parseExport(text) {
  const content = parseJson(text);
  if (content?.app !== APP_IDENTIFIER) {
    throw new ExportFileError('unrecognized');
  }
  if (Number.isInteger(content.formatVersion) && content.formatVersion > FORMAT_VERSION) {
    throw new ExportFileError('newerVersion');
  }
  const { success, output, issues } = v.safeParse(exportSchema, content, { abortEarly: true });
  if (!success) {
    const path = issues[0].path.map((segment) => segment.key);
    throw new ExportFileError('invalidValue', path);
  }
  return output;
}

/** Returns the validated { exportedAt, settings, tables }, or throws an ExportFileError. */
export async function readExportFile({ byteCount, readBytes }) {
  if (byteCount > MAXIMUM_FILE_BYTE_COUNT) {
    throw new ExportFileError('tooLarge');
  }
  if (byteCount === 0) {
    throw new ExportFileError('empty');
  }
  // TextDecoder removes a byte order mark.
  return parseExport(new TextDecoder().decode(await readBytes()));
}
