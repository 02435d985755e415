import { ExportFileError, MAXIMUM_FILE_MEGABYTES } from '../../domain/dataExport/exportFile.js';
import { formatCount } from '../../utils/formatting.js';
import { sumValues } from '../../utils/math.js';

/** The tables whose rows the user knows as entries, in display order. */
export const ENTRY_TABLE_LABELS = {
  moodCheckIns: 'Mood check-ins',
  journalEntries: 'Journal entries',
  thoughtRecords: 'Thought records',
  worries: 'Worries',
  sosSessions: 'SOS sessions',
  gad7Results: 'GAD-7 checks',
  lessonProgress: 'Lessons done',
  goalReflections: 'Reflections',
  chatMessages: 'Chat messages',
  safetyPlan: 'Safety plan items',
  drafts: 'Unfinished drafts',
};

const FILE_ERROR_MESSAGES = {
  tooLarge: `That file is over ${MAXIMUM_FILE_MEGABYTES} MB, which is too large to import. Check that it’s your Stillpaw export.`,
  empty: 'That file is empty. It may not have finished downloading, so try saving it again.',
  unrecognized:
    'That doesn’t look like a Stillpaw export. Choose the original file, whose name starts with “stillpaw-export”.',
  malformed: 'That export is cut short or damaged. Copy it over again, or make a new one.',
  newerVersion: 'That export is from a newer version of Stillpaw. Update the app, then try again.',
};

function describeInvalidValue(path) {
  const [, tableName, rowIndex, column] = path;
  const position = column
    ? `${ENTRY_TABLE_LABELS[tableName] ?? tableName}, item ${rowIndex + 1}, “${column}”`
    : `“${tableName ?? path[0]}”`;
  return `That export has a missing or unreadable value (${position}). Use an unedited copy, or make a new one.`;
}

export function describeFileError(error) {
  if (!(error instanceof ExportFileError)) {
    return 'That file couldn’t be opened. If it’s in cloud storage, download it first.';
  }
  return error.code === 'invalidValue'
    ? describeInvalidValue(error.path)
    : FILE_ERROR_MESSAGES[error.code];
}

export function describeImportResult(writtenRowCounts) {
  const entryCount = sumValues(
    Object.keys(ENTRY_TABLE_LABELS).map((tableName) => writtenRowCounts[tableName]),
  );
  return entryCount === 0
    ? 'Every entry in that file was already here.'
    : `${formatCount(entryCount, 'entry', 'entries')} added or brought up to date.`;
}
