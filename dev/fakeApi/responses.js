/** What the fake's route handlers answer with. */

const DEFAULT_PAGE_SIZE = 50;

export class Problem extends Error {
  constructor(status, code, detail, extensions = {}) {
    super(detail);
    this.document = { status, title: code, code, detail, errors: [], ...extensions };
  }
}

export class Reply {
  constructor(status, data, headers = { 'content-type': 'application/json' }) {
    Object.assign(this, { status, data, headers });
  }
}

export const createFieldProblem = (field, message, code = 'validation_failed') =>
  new Problem(422, code, message, { errors: [{ field, message }] });

export const createConflictProblem = () =>
  new Problem(409, 'edit_conflict', 'Someone else changed this record.');

export const createNotAdminProblem = () =>
  new Problem(403, 'not_admin', 'Not an authorised administrator.');

export const replyCreated = (record) => new Reply(201, record);

function replyCsv(name, records) {
  const rows = [Object.keys(records[0] ?? {}), ...records.map(Object.values)];
  const text = rows.map((row) => row.map((cell) => JSON.stringify(`${cell ?? ''}`))).join('\r\n');
  return new Reply(200, new TextEncoder().encode(text).buffer, {
    'content-type': 'text/csv',
    'content-disposition': `attachment; filename="${name}.csv"`,
  });
}

/** Answers one page of `records` with `extras` added, or all of them as CSV. */
export function replyPage(records, { cursor, limit = DEFAULT_PAGE_SIZE, format }, extras = {}) {
  if (format === 'csv') return replyCsv('export', records);
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  const nextCursor = endIndex < records.length ? String(endIndex) : null;
  return { items: records.slice(startIndex, endIndex), nextCursor, ...extras };
}
