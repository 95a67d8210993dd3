import { FormScreen } from '../../components/form/FormScreen';
import { useBackButton } from '../../hooks/useBackButton';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ImportActions } from './ImportActions';
import { ImportFileCard } from './ImportFileCard';
import { IMPORT_RESOURCES } from './importResources';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ route }) {
  const resource = IMPORT_RESOURCES[route.params.resource];
  const flow = useImportFlow(route.params.resource);
  const { step, form, layout, options, report } = flow;
  useBackButton(flow.editColumns, step === 'preview' && !flow.isBusy);

  // The key starts each step at the top of the scroll view.
  return (
    <FormScreen
      key={step}
      title={resource.title}
      form={form}
      actions={<ImportActions flow={flow} />}
    >
      {step === 'file' && <FileStep resource={resource} />}
      {(step === 'columns' || step === 'preview') && <ImportFileCard flow={flow} />}
      {step === 'columns' && <ColumnsStep form={form} layout={layout} />}
      {step === 'preview' && <PreviewStep resource={resource} options={options} report={report} />}
      {step === 'result' && <ResultStep resource={resource} report={report} />}
    </FormScreen>
  );
}
