export async function readAllPages(readPage) {
  const rows = [];
  let cursor = null;
  do {
    const page = await readPage(cursor);
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}
