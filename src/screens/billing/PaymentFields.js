import { AmountField } from '../../components/form/AmountField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { TextLink } from '../../components/TextLink';
import { useBusiness } from '../../context/SessionContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { PAYMENT_METHODS } from './paymentMethods';

export const NEW_PAYMENT = { amount: '', method: 'bank_transfer', reference: '', paidOn: null };

/** A positive `balance` is offered as the amount. */
export function PaymentFields({ form, balance, earliestDate }) {
  const { currentDate } = useBusiness();
  const { formatMoney } = useNumberFormat();

  function fillBalance() {
    form.clearErrors('amount');
    form.setValue('amount', balance, { shouldDirty: true });
  }

  const balanceLink = Number(balance) > 0 && (
    <TextLink isAboveControl label={`Full balance ${formatMoney(balance)}`} onPress={fillBalance} />
  );

  return (
    <>
      <AmountField form={form} name="amount" label="Amount" hint={balanceLink} />
      <SelectField form={form} name="method" label="Method" options={PAYMENT_METHODS} />
      <FieldRow>
        <DateField
          form={form}
          name="paidOn"
          label="Paid on"
          isTodayByDefault
          minimum={earliestDate}
          maximum={currentDate}
        />
        <TextField
          form={form}
          name="reference"
          label="Reference"
          hint="Optional"
          kind="code"
          enterKeyHint="done"
        />
      </FieldRow>
    </>
  );
}
