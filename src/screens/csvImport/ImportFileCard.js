import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { RecordRow } from '../../components/RecordRow';
import { RowCard } from '../../components/RowCard';
import { TextLink } from '../../components/TextLink';
import { Tile } from '../../components/Tile';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';

export function ImportFileCard({ flow: { file, layout, isBusy, chooseFile } }) {
  const { formatCount } = useNumberFormat();

  return (
    <RowCard>
      <RecordRow
        leading={<Tile icon={FileSpreadsheet} tone="green" />}
        title={file.name}
        subtitle={joinDetails(
          formatCount(layout.rowCount, 'row'),
          formatCount(layout.headers.length, 'column'),
        )}
        trailing={
          <TextLink
            label="Change"
            aria-label="Change file"
            isDisabled={isBusy}
            needsConnection
            onPress={chooseFile}
          />
        }
      />
    </RowCard>
  );
}
