import { PAGE_QUERY_LIMIT } from '../../server/src/pagination';

/** Returns a predicate for the rows that have all of `fields`. */
export function matchFields(fields) {
  return row => Object.entries(fields).every(([name, value]) => row[name] === value);
}

/** `INSERT … ON CONFLICT (keyNames) DO NOTHING`. Returns whether `row` was inserted. */
export function insertUnique(rows, row, keyNames = ['id']) {
  const isTaken = rows.some(other => keyNames.every(name => other[name] === row[name]));
  if (!isTaken) {
    rows.push(row);
  }
  return !isTaken;
}

function compareKeys(left, right) {
  const name = Object.keys(left).find(candidate => left[candidate] !== right[candidate]);
  if (name === undefined) {
    return 0;
  }
  return left[name] < right[name] ? -1 : 1;
}

/** A keyset page query. `getSortKey` returns an object like `cursor`, its fields in sort order. */
export function selectPage(
  rows,
  getSortKey,
  cursor,
  direction = 'descending',
  limit = PAGE_QUERY_LIMIT,
) {
  const sign = direction === 'ascending' ? 1 : -1;
  return rows
    .filter(row => !cursor || sign * compareKeys(getSortKey(row), cursor) > 0)
    .sort((left, right) => sign * compareKeys(getSortKey(left), getSortKey(right)))
    .slice(0, limit);
}

/** The SQL function `normalize_search_text`. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** `DELETE … RETURNING *`: removes the matching rows from `rows` and returns them. */
export function deleteRows(rows, isMatch) {
  const deletedRows = rows.filter(isMatch);
  deletedRows.forEach(row => rows.splice(rows.indexOf(row), 1));
  return deletedRows;
}
