import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { UploadProgress } from './UploadProgress';

/** The footer of each step of `flow`. */
export function ImportActions({ flow }) {
  const navigation = useNavigation();
  const { formatCount } = useNumberFormat();
  const { step, report } = flow;

  if (flow.isBusy) {
    const processingLabel = flow.isSaving ? 'Importing the rows…' : 'Checking the rows…';
    return <UploadProgress fraction={flow.uploadFraction} processingLabel={processingLabel} />;
  }
  if (step === 'file') {
    return (
      <Button label="Choose a CSV file" icon={FileUp} needsConnection onPress={flow.chooseFile} />
    );
  }
  if (step === 'columns') {
    return <Button label="Preview import" needsConnection onPress={flow.previewImport} />;
  }

  const writeCount = report.createdCount + report.updatedCount;
  const rowNoun = report.errorCount > 0 ? 'valid row' : 'row';
  return (
    <ButtonRow>
      {step === 'preview' && (
        <Button label="Edit columns" variant="secondary" onPress={flow.editColumns} />
      )}
      {flow.isFinished ? (
        <Button label="Done" onPress={() => navigation.goBack()} />
      ) : (
        <Button
          label={
            writeCount > 0 ? `Import ${formatCount(writeCount, rowNoun)}` : 'Nothing to import'
          }
          isDisabled={writeCount === 0}
          needsConnection
          onPress={flow.startImport}
        />
      )}
    </ButtonRow>
  );
}
