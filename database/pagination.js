const PAGE_SIZE = 30;

/**
 * Returns { rows, nextCursor } for a select query, newest first. The query must select `id` and
 * sortColumn, and its table needs an index on (sortColumn, id). A null cursor is the first page.
 */
export async function selectPage(query, { sortColumn, cursor }) {
  const rows = await query
    .$if(Boolean(cursor), (builder) =>
      builder.where(({ eb, refTuple, tuple }) =>
        eb(refTuple(sortColumn, 'id'), '<', tuple(cursor.sortValue, cursor.id)),
      ),
    )
    .orderBy(sortColumn, 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE)
    .execute();

  if (rows.length < PAGE_SIZE) {
    return { rows, nextCursor: null };
  }
  const lastRow = rows.at(-1);
  return { rows, nextCursor: { sortValue: lastRow[sortColumn], id: lastRow.id } };
}
