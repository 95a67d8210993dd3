import Share from 'lucide-react-native/icons/share';

import { useCsvExport } from '../hooks/useCsvExport';
import { Button } from './Button';

/** Shares every row of `request` as a CSV file. */
export function ExportButton({ request, isDisabled }) {
  const { exportCsv, isExporting } = useCsvExport();
  return (
    <Button
      label="Export CSV"
      icon={Share}
      needsConnection
      isLoading={isExporting}
      isDisabled={isDisabled}
      onPress={() => exportCsv(request)}
    />
  );
}
