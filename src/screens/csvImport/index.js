import { ImportScreen } from './ImportScreen';

export const csvImportModule = { stackScreens: { Import: ImportScreen } };
