const EXPORT_TIP = 'A CSV exported from the list is a ready template.';

/**
 * What the import screens say about each resource. `titleFields` name a sample row. After a file
 * is picked, the fields come from the server.
 */
export const IMPORT_RESOURCES = {
  dealers: {
    title: 'Import dealers',
    requiredColumns: ['Code', 'Name', 'Phone', 'Email', 'City', 'Region', 'Credit limit'],
    optionalColumns: ['Monthly sales target', 'Status'],
    keyDescription: 'code',
    tip: EXPORT_TIP,
    titleFields: ['name'],
    createdNote: 'New dealers have no password yet. Use “Reset password” on a dealer to issue one.',
  },
  products: {
    title: 'Import products',
    requiredColumns: ['SKU', 'Name', 'Brand', 'Category', 'Unit price', 'Tax rate'],
    optionalColumns: ['Active'],
    keyDescription: 'SKU',
    tip: EXPORT_TIP,
    titleFields: ['name'],
  },
  inventory: {
    title: 'Import stock',
    requiredColumns: ['Dealer code', 'SKU', 'Quantity on hand', 'Reorder level'],
    optionalColumns: [],
    keyDescription: 'dealer code and SKU',
    tip: EXPORT_TIP,
    titleFields: ['sku', 'dealerCode'],
  },
  customers: {
    title: 'Import customers',
    requiredColumns: ['Dealer code', 'Name', 'Phone'],
    optionalColumns: ['Email', 'City'],
    keyDescription: 'dealer code and phone',
    tip: EXPORT_TIP,
    titleFields: ['name'],
  },
  invoices: {
    title: 'Import opening invoices',
    requiredColumns: ['Dealer code', 'Invoice number', 'Issue date', 'Due date', 'Amount'],
    optionalColumns: [],
    keyDescription: 'dealer code and invoice number',
    tip: 'List the unpaid invoices of your old system, each with the amount still owed.',
    titleFields: ['externalNumber', 'dealerCode'],
  },
};
