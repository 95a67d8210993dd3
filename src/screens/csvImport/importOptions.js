/** Converts between the server's description of a file and the values of the columns form. */

/** The columns of an export that identify a record and its version. */
export const EXPORT_FIELD_NAMES = ['id', 'updatedAt'];

const TEXT_INPUT_KINDS = ['text', 'amount', 'percentage'];

export function buildFormValues({ fields, columnMapping }) {
  const blankValues = fields.map(({ name, kind }) => [
    name,
    TEXT_INPUT_KINDS.includes(kind) ? '' : null,
  ]);
  return { columnMapping, defaultValues: Object.fromEntries(blankValues) };
}

/** A default value is sent only while its field has no column, which is when the form shows it. */
export function buildImportOptions({ columnMapping, defaultValues }) {
  const entries = Object.entries(defaultValues)
    .filter(([name, value]) => !columnMapping[name] && (value ?? '') !== '')
    .map(([name, value]) => [name, value.code ?? value]);
  return { columnMapping, defaultValues: Object.fromEntries(entries) };
}

/** Returns the fields that have a column or a default value in the options of an import. */
export const listGivenFieldNames = ({ columnMapping, defaultValues }) => [
  ...Object.keys(columnMapping).filter((name) => columnMapping[name]),
  ...Object.keys(defaultValues),
];

/** Returns a rejection for `showRejection` if no row can be read without the missing fields. */
export function buildMissingFieldsRejection({ fields, missingFields, rowErrors }) {
  if (missingFields.length === 0 || rowErrors.length > 0) return null;
  const fieldErrors = fields
    .filter(({ name }) => missingFields.includes(name))
    .map(({ name, allowsDefault }) =>
      allowsDefault
        ? { field: `defaultValues.${name}`, message: 'Give a value, or choose a column above.' }
        : { field: `columnMapping.${name}`, message: 'Choose the column that holds this.' },
    );
  return { fieldErrors };
}
