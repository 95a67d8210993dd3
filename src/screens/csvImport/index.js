export const csvImportModule = {};
