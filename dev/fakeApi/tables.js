/** Operations on the fake's tables, which are arrays of records. */
import { createConflictProblem, createFieldProblem, Problem } from './responses';

export const CURRENT_DATE = '2027-03-24';
export const FIXTURE_TIMESTAMP = '2027-03-24T09:00:00Z';

let lastSequence = 1000;

/** Returns a stable UUID for the fixture at `index` of the table numbered `tableNumber`. */
export const buildId = (tableNumber, index) =>
  `${String(tableNumber).padStart(8, '0')}-0000-7000-8000-${String(index).padStart(12, '0')}`;

const createVersion = () => new Date(Date.parse(FIXTURE_TIMESTAMP) + ++lastSequence).toISOString();

export function findRecord(table, id) {
  const record = table.find((candidate) => candidate.id === id);
  if (!record) throw new Problem(404, 'not_found', 'This record could not be found.');
  return record;
}

/** Keeps the records that match `q` in `searchFields`, and each of `filterFields` that is given. */
export function filterRecords(table, params, { searchFields = [], filterFields = [] }) {
  const query = params.q?.toLowerCase();
  const matchesSearch = (record) =>
    !query || searchFields.some((field) => record[field]?.toLowerCase().includes(query));
  const matchesFilter = (record, field) =>
    params[field] === undefined || [params[field]].flat().includes(record[field]);
  return table.filter(
    (record) =>
      matchesSearch(record) && filterFields.every((field) => matchesFilter(record, field)),
  );
}

/** Returns `totals` with every count and every amount set to zero. */
export const buildZeroTotals = (totals) =>
  Object.fromEntries(
    Object.entries(totals).map(([field, value]) => [field, Number.isInteger(value) ? 0 : '0.00']),
  );

export function requireFields(body, fields) {
  const field = fields.find((name) => (body[name] ?? '') === '');
  if (field) throw createFieldProblem(field, 'This field is required.');
}

/** Rejects `body[field]` if a record other than the one with `id` has the same value. */
export function requireUniqueField(table, id, body, field, message) {
  if (table.some((record) => record[field] === body[field] && record.id !== id)) {
    throw createFieldProblem(field, message, 'duplicate');
  }
}

export const listDistinctValues = (table, field) => [
  ...new Set(table.map((record) => record[field])),
];

export function insertRecord(table, values) {
  const updatedAt = createVersion();
  const record = { ...values, id: buildId(0, lastSequence), createdAt: updatedAt, updatedAt };
  table.unshift(record);
  return record;
}

/** Applies `changes`, unless they carry a stale `updatedAt`. */
export function updateRecord(table, id, changes) {
  const record = findRecord(table, id);
  if (changes.updatedAt && changes.updatedAt !== record.updatedAt) throw createConflictProblem();
  return Object.assign(record, changes, { updatedAt: createVersion() });
}
