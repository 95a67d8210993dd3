/** The file is not parsed: every upload is answered as this product list, which has no brand. */

const FIELDS = [
  { name: 'sku', label: 'SKU', kind: 'text', allowsDefault: false },
  { name: 'name', label: 'Name', kind: 'text', allowsDefault: false },
  { name: 'brand', label: 'Brand', kind: 'text', allowsDefault: true },
  { name: 'unitPrice', label: 'Unit price', kind: 'amount', allowsDefault: true },
].map((field) => ({ ...field, required: true, choices: [] }));

const EXAMPLE_CELLS = { SKU: 'BEL-01', Name: 'Brass Bell', Price: '12.50', Maker: 'Chime' };
const COLUMN_MAPPING = { sku: 'SKU', name: 'Name', brand: null, unitPrice: 'Price' };

const MISSING_BRAND_REPORT = {
  missingFields: ['brand'],
  createdCount: 0,
  updatedCount: 0,
  errorCount: 3,
  rowErrors: [],
  sampleRows: [],
  newBrands: [],
};

const buildReport = (brand) => ({
  missingFields: [],
  createdCount: 1,
  updatedCount: 1,
  errorCount: 1,
  rowErrors: [{ row: 4, field: 'unitPrice', column: 'Price', message: 'Enter a number.' }],
  sampleRows: [
    {
      row: 2,
      action: 'create',
      values: { sku: 'BEL-01', name: 'Brass Bell', brand, unitPrice: '12.50' },
      changes: [],
    },
    {
      row: 3,
      action: 'update',
      values: { sku: 'HLM-AERO-M', name: 'Aero Helmet M', brand: 'Ridgeway', unitPrice: '110.00' },
      changes: [{ field: 'unitPrice', oldValue: '100.00', newValue: '110.00' }],
    },
  ],
  newBrands: [brand],
});

function importFile({ body }) {
  const readOption = (name) => JSON.parse(body.get(name) ?? 'null');
  const columnMapping = { ...COLUMN_MAPPING, ...readOption('columnMapping') };
  const brand = EXAMPLE_CELLS[columnMapping.brand] ?? readOption('defaultValues')?.brand;
  return {
    dryRun: Boolean(readOption('dryRun')),
    headers: Object.keys(EXAMPLE_CELLS),
    exampleCells: EXAMPLE_CELLS,
    fields: FIELDS,
    columnMapping,
    rowCount: 3,
    unchangedCount: 0,
    ...(brand ? buildReport(brand) : MISSING_BRAND_REPORT),
  };
}

export const importsResource = {
  routes: { 'POST /imports/{id}': importFile },
};
