import { hasDraftText } from './drafts.js';

// A merge rule takes { storedRows, importedRows, storedTables, importedTables, getKey,
// shouldReplacePet } and returns the rows to insert or replace. It cannot delete a row.

/** Returns each imported row that is new, or for which isPreferred(importedRow, currentRow) holds. */
function selectRows({ storedRows, importedRows, getKey }, isPreferred) {
  const rowsByKey = new Map(storedRows.map((row) => [getKey(row), row]));
  for (const importedRow of importedRows) {
    const currentRow = rowsByKey.get(getKey(importedRow));
    if (!currentRow || isPreferred(importedRow, currentRow)) {
      rowsByKey.set(getKey(importedRow), importedRow);
    }
  }
  return importedRows.filter((row) => rowsByKey.get(getKey(row)) === row);
}

export function selectNewRows(mergeInput) {
  return selectRows(mergeInput, () => false);
}

/** Creates a rule that keeps the row with the greater `column`. null is less than any number. */
export function createMaximumRule(column) {
  const getValue = (row) => row[column] ?? -Infinity;
  return (mergeInput) =>
    selectRows(
      mergeInput,
      (importedRow, currentRow) => getValue(importedRow) > getValue(currentRow),
    );
}

export const selectNewerRows = createMaximumRule('updatedAt');

function findRowById(tables, id) {
  return Object.values(tables)
    .map((rows) => rows.find((row) => row.id === id))
    .find(Boolean);
}

/** Whether this device saved the draft's entry after the version that importedTables has, if any. */
function isDraftObsolete(draftRow, { storedTables, importedTables }) {
  const { id } = JSON.parse(draftRow.json);
  const storedEntry = id && findRowById(storedTables, id);
  if (!storedEntry) {
    return false;
  }
  const importedEntry = findRowById(importedTables, id);
  return !importedEntry || storedEntry.updatedAt > importedEntry.updatedAt;
}

/**
 * Replaces only a draft without text, which storedRows omits. Skips an obsolete draft, because
 * saving it would revert its entry.
 */
export function mergeDrafts(mergeInput) {
  return selectNewRows(mergeInput).filter(
    (row) => hasDraftText(row) && !isDraftObsolete(row, mergeInput),
  );
}

/** A claimed row takes precedence regardless of updatedAt, so that no reward is claimed twice. */
export const mergeRewards = createMaximumRule('claimedAt');

/** At most one adventure stays unclaimed. Any other is stored as claimed, and pays no coins. */
export function mergeAdventures(mergeInput) {
  const selectedRows = mergeRewards(mergeInput);
  const selectedIds = new Set(selectedRows.map((row) => row.id));
  const unchangedRows = mergeInput.storedRows.filter((row) => !selectedIds.has(row.id));
  const unclaimedRow = [...unchangedRows, ...selectedRows].find((row) => row.claimedAt === null);
  return selectedRows.map((row) =>
    row === unclaimedRow ? row : { ...row, claimedAt: row.claimedAt ?? row.endsAt },
  );
}

/** The earliest result of a checkpoint keeps it. A later one, stored or imported, becomes 'extra'. */
export function mergeGad7Results(mergeInput) {
  const newRows = selectNewRows(mergeInput);
  const changedRowsById = new Map(newRows.map((row) => [row.id, row]));
  const checkpointRows = [...mergeInput.storedRows, ...newRows]
    .filter((row) => row.checkpoint !== 'extra')
    .sort((first, second) => first.takenAt - second.takenAt);

  const assignedCheckpoints = new Set();
  for (const row of checkpointRows) {
    if (assignedCheckpoints.has(row.checkpoint)) {
      changedRowsById.set(row.id, { ...row, checkpoint: 'extra' });
    }
    assignedCheckpoints.add(row.checkpoint);
  }
  return [...changedRowsById.values()];
}

export function mergeProfile({
  storedRows: [storedRow],
  importedRows: [importedRow],
  shouldReplacePet,
}) {
  if (!storedRow) {
    return [importedRow];
  }
  // The GAD-7 schedule counts from onboardedAt, which must match the earlier day-1 result.
  const earlierRow = importedRow.onboardedAt < storedRow.onboardedAt ? importedRow : storedRow;
  return [
    {
      ...(shouldReplacePet ? importedRow : storedRow),
      id: storedRow.id,
      onboardedAt: earlierRow.onboardedAt,
      utcOffsetMinutes: earlierRow.utcOffsetMinutes,
      weekPlanClaimedAt: storedRow.weekPlanClaimedAt ?? importedRow.weekPlanClaimedAt,
    },
  ];
}

export function mergePet({
  storedRows: [storedRow],
  importedRows: [importedRow],
  shouldReplacePet,
}) {
  if (!storedRow) {
    return [importedRow];
  }
  return shouldReplacePet ? [{ ...importedRow, id: storedRow.id }] : [];
}

/** The layout follows the pet. updatedAt would always select a new install's starter decor. */
export function mergeRoomSlots({ importedRows, shouldReplacePet }) {
  return shouldReplacePet ? importedRows : [];
}
