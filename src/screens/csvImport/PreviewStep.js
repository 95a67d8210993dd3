import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Notice } from '../../components/Notice';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { ImportCounts } from './ImportCounts';
import { listGivenFieldNames } from './importOptions';
import { NewBrandsNotice } from './NewBrandsNotice';
import { RowErrorList } from './RowErrorList';
import { SampleRow } from './SampleRow';

export function PreviewStep({ resource, options, report }) {
  const { fields, sampleRows, rowCount, unchangedCount, errorCount } = report;

  return (
    <>
      <ImportCounts report={report} />
      {unchangedCount === rowCount && (
        <Notice
          tone="green"
          icon={CircleCheck}
          message="Everything in this file is already up to date."
        />
      )}
      {errorCount > 0 && (
        <Notice
          tone="amber"
          message="Rows with errors will be skipped. To import them too, correct the file and choose it again."
        />
      )}
      <NewBrandsNotice report={report} />
      <RowErrorList title="Errors" report={report} />
      {sampleRows.length > 0 && (
        <Section title="Sample rows">
          <RowCard>
            {sampleRows.map((sample) => (
              <SampleRow
                key={sample.row}
                sample={sample}
                fields={fields}
                givenFieldNames={listGivenFieldNames(options)}
                titleFields={resource.titleFields}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}
