import { useWatch } from 'react-hook-form';

import { previewDealerPayment, recordDealerPayment } from '../../api/billing';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { PickerField } from '../../components/form/PickerField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { DealerPicker } from '../../components/sheet/DealerPicker';
import { useBusiness } from '../../context/SessionContext';
import { useApiForm } from '../../hooks/useApiForm';
import { useDebouncedQuery } from '../../hooks/useDebouncedQuery';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { AllocationNotice } from './AllocationNotice';
import { PayableInvoicesField } from './PayableInvoicesField';
import { NEW_PAYMENT, PaymentFields } from './PaymentFields';

/** One payment over several invoices. The server allocates it, for the preview and the write. */
export function DealerPaymentScreen({ navigation, route }) {
  const { currentDate } = useBusiness();
  const { formatCount } = useNumberFormat();

  const form = useApiForm({
    getValues: () => ({ ...NEW_PAYMENT, dealer: route.params?.dealer ?? null, invoiceIds: [] }),
    buildRequest: ({ dealer, paidOn, ...values }) =>
      recordDealerPayment(dealer.id, { ...values, paidOn: paidOn ?? currentDate }),
    successMessage: ({ payments }) =>
      `Payment recorded against ${formatCount(payments.length, 'invoice')}`,
    onSuccess: navigation.goBack,
    onAlreadySaved: () => navigation.replace('PaymentList', { dealer: form.getValues('dealer') }),
  });

  const [dealer, amount, paidOn, invoiceIds] = useWatch({
    control: form.control,
    name: ['dealer', 'amount', 'paidOn', 'invoiceIds'],
  });
  const scope = { paidOn: paidOn ?? currentDate, invoiceIds };
  const balancePreview = useDebouncedQuery(dealer && previewDealerPayment(dealer.id, scope));
  const preview = useDebouncedQuery(
    dealer && Number(amount) > 0 && previewDealerPayment(dealer.id, { ...scope, amount }),
  );

  const actions = (
    <>
      <AllocationNotice preview={preview} hasSelection={invoiceIds.length > 0} />
      <SubmitButton form={form} label="Save payment" isDisabled={!dealer} />
    </>
  );

  return (
    <FormScreen title="Record payment" form={form} actions={actions}>
      <Card gap="lg">
        <PickerField
          form={form}
          name="dealer"
          label="Dealer"
          picker={DealerPicker}
          filters={{ sort: '-unpaidBalance' }}
          onChange={() => form.setValue('invoiceIds', [])}
        />
        <PaymentFields
          form={form}
          balance={balancePreview.isCurrent ? balancePreview.data?.balance : undefined}
        />
      </Card>
      {dealer && (
        <PayableInvoicesField
          form={form}
          dealer={dealer}
          allocations={preview.isCurrent ? preview.data?.allocations : undefined}
        />
      )}
    </FormScreen>
  );
}
