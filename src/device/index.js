import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { subscribeToConnectivity } from './connectivity';
import { deleteExportedFiles, shareCsvFile } from './exportedFiles';
import { IosDatePicker } from './IosDatePicker';
import { pickCsvFile } from './pickCsvFile';
import { setAppearance } from './setAppearance';
import { shareText } from './shareText';

/**
 * Props of `DatePicker`, which is open for as long as it is mounted.
 *
 * @typedef {object} DatePickerProps
 * @property {'date' | 'time'} mode
 * @property {Date} value The initial selection.
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {(date: Date) => void} onConfirm
 * @property {() => void} onCancel
 * @property {boolean} isDark
 * @property {string} accentColor
 * @property {string} surfaceColor
 * @property {string} backdropColor
 */

/** The features that need native code. The entry point passes them to `App`. */
export const deviceServices = {
  DatePicker: Platform.select({ android: AndroidDatePicker, default: IosDatePicker }),
  SheetTextInput: BottomSheetTextInput,
  deleteExportedFiles,
  pickCsvFile,
  setAppearance,
  shareCsvFile,
  shareText,
  subscribeToConnectivity,
};
