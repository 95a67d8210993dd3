import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getDealer, saveDealer } from '../../api/dealers';
import { AmountField } from '../../components/form/AmountField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { PickerField } from '../../components/form/PickerField';
import { SelectField } from '../../components/form/SelectField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { RegionPicker } from '../../components/sheet/RegionPicker';
import { STATUSES } from '../../constants/statuses';
import { useConfirm } from '../../context/ConfirmationContext';
import { useApiForm } from '../../hooks/useApiForm';
import { buildSuspendQuestion } from './suspendQuestion';
import { TemporaryPasswordSheet } from './TemporaryPasswordSheet';

const STATUS_OPTIONS = ['active', 'suspended'].map((value) => ({
  value,
  label: STATUSES[value].label,
}));

const NEW_DEALER = {
  name: '',
  code: '',
  city: '',
  region: null,
  email: '',
  phone: '',
  creditLimit: '',
  salesTargetMonthly: '',
  status: 'active',
};

export function DealerForm({ title, dealer }) {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const [createdDealer, setCreatedDealer] = useState(null);

  const form = useApiForm({
    record: dealer,
    getValues: (record) => record ?? NEW_DEALER,
    buildRequest: (values) =>
      saveDealer(dealer?.id, { ...values, salesTargetMonthly: values.salesTargetMonthly || '0' }),
    reloadRequest: dealer && getDealer(dealer.id),
    successMessage: dealer && 'Dealer saved',
    onSuccess: dealer ? navigation.goBack : setCreatedDealer,
    onAlreadySaved: (dealerId) =>
      dealer ? navigation.goBack() : navigation.replace('DealerDetail', { dealerId }),
  });

  async function submitDealer() {
    const isSuspending = dealer?.status === 'active' && form.getValues('status') === 'suspended';
    if (!isSuspending || (await askConfirmation(buildSuspendQuestion(dealer)))) form.submitValues();
  }

  const submitLabel = dealer ? 'Save changes' : 'Create dealer';

  return (
    <FormScreen
      title={title}
      form={form}
      actions={<SubmitButton form={form} label={submitLabel} onPress={submitDealer} />}
    >
      <FormSection title="Business">
        <TextField form={form} name="name" label="Name" kind="name" />
        <TextField
          form={form}
          name="code"
          label="Code"
          hint="3–12 letters or digits"
          kind="code"
          transformText={(text) => text.toUpperCase()}
        />
        <FieldRow>
          <TextField form={form} name="city" label="City" kind="name" />
          <PickerField form={form} name="region" label="Region" picker={RegionPicker} canAdd />
        </FieldRow>
      </FormSection>
      <FormSection title="Contact">
        <TextField form={form} name="email" label="Email" hint="Their login" kind="email" />
        <TextField form={form} name="phone" label="Phone" kind="phone" />
      </FormSection>
      <FormSection title="Terms">
        <AmountField form={form} name="creditLimit" label="Credit limit" hint="0 for no credit" />
        <AmountField
          form={form}
          name="salesTargetMonthly"
          label="Monthly sales target"
          hint="Optional"
        />
        <SelectField form={form} name="status" label="Status" options={STATUS_OPTIONS} />
      </FormSection>
      {createdDealer && (
        <TemporaryPasswordSheet
          title={`${createdDealer.name} is ready`}
          dealer={createdDealer}
          onClose={navigation.goBack}
        />
      )}
    </FormScreen>
  );
}
