import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getInvoice, saveInvoice } from '../../api/billing';
import { ButtonRow } from '../../components/ButtonRow';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { PickerField } from '../../components/form/PickerField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { DealerPicker } from '../../components/sheet/DealerPicker';
import { useConfirm } from '../../context/ConfirmationContext';
import { useBusiness } from '../../context/SessionContext';
import { useApiForm } from '../../hooks/useApiForm';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { buildInvoiceBody, createInvoiceValues, readInvoiceValues } from './invoiceFormValues';
import { InvoiceLinesEditor } from './InvoiceLinesEditor';
import { buildIssueQuestion } from './issueQuestion';

export function InvoiceForm({ title, invoice, initialDealer }) {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const business = useBusiness();
  const { formatCount } = useNumberFormat();
  const [submittedStatus, setSubmittedStatus] = useState(null);
  const showInvoice = (invoiceId) =>
    invoice ? navigation.goBack() : navigation.replace('InvoiceDetail', { invoiceId });

  const form = useApiForm({
    record: invoice,
    getValues: (record) =>
      record ? readInvoiceValues(record) : createInvoiceValues(initialDealer),
    buildRequest: (values, status) =>
      saveInvoice(invoice?.id, { ...buildInvoiceBody(values, business), status }),
    reloadRequest: invoice && getInvoice(invoice.id),
    successMessage: ({ number }) => (number ? `${number} issued` : 'Draft saved'),
    onSuccess: ({ id }) => showInvoice(id),
    onAlreadySaved: showInvoice,
  });

  async function submitInvoice(status) {
    const values = form.getValues();
    // Without a dealer nothing can be issued, and the server's field errors are the next step.
    if (status === 'issued' && values.dealer) {
      const body = buildInvoiceBody(values, business);
      if (!(await askConfirmation(buildIssueQuestion({ ...body, dealerName: values.dealer.name }))))
        return;
    }
    setSubmittedStatus(status);
    form.submitValues(status);
  }

  const getButtonProps = (status) => ({
    form,
    isLoading: form.isSaving && submittedStatus === status,
    onPress: () => submitInvoice(status),
  });
  const actions = (
    <ButtonRow>
      <SubmitButton label="Save draft" variant="secondary" {...getButtonProps('draft')} />
      <SubmitButton label="Issue invoice" {...getButtonProps('issued')} />
    </ButtonRow>
  );

  return (
    <FormScreen title={title} form={form} actions={actions}>
      <FormSection title="Details">
        <PickerField form={form} name="dealer" label="Dealer" picker={DealerPicker} />
        <FieldRow>
          <DateField form={form} name="issueDate" label="Issue date" isTodayByDefault />
          <DateField
            form={form}
            name="dueDate"
            label="Due date"
            emptyLabel={`${formatCount(business.paymentTermDays, 'day')} later`}
          />
        </FieldRow>
      </FormSection>
      <InvoiceLinesEditor form={form} />
    </FormScreen>
  );
}
