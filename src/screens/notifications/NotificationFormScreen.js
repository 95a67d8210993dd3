import { useWatch } from 'react-hook-form';

import { createNotification, previewNotification } from '../../api/notifications';
import { AppText } from '../../components/AppText';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSection } from '../../components/form/FormSection';
import { PickerField } from '../../components/form/PickerField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { RegionPicker } from '../../components/sheet/RegionPicker';
import { useApiForm } from '../../hooks/useApiForm';
import { useDebouncedQuery } from '../../hooks/useDebouncedQuery';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { ChosenDealersField } from './ChosenDealersField';
import { DELIVERY_NOTE } from './descriptions';
import { RecipientNotice } from './RecipientNotice';
import { SendActions } from './SendActions';

const MAX_TITLE_LENGTH = 80;
const MAX_BODY_LENGTH = 1000;

const AUDIENCE_OPTIONS = [
  { value: 'all', label: 'All active' },
  { value: 'region', label: 'Region' },
  { value: 'selected', label: 'Choose' },
];

const buildSelection = ({ audience, region, dealers }) => ({
  audience,
  region: audience === 'region' ? region : null,
  dealerIds: audience === 'selected' ? dealers.map(({ id }) => id) : null,
});

export function NotificationFormScreen({ navigation, route }) {
  const { dealer, title = '', body = '' } = route.params ?? {};
  const { formatCount, formatNumber } = useNumberFormat();
  const openNotification = (notificationId) =>
    navigation.replace('NotificationDetail', { notificationId });

  const form = useApiForm({
    getValues: () => ({
      title,
      body,
      audience: dealer ? 'selected' : 'all',
      region: null,
      dealers: dealer ? [{ id: dealer.id, name: dealer.name }] : [],
    }),
    buildRequest: (values, scheduledAt = null) =>
      createNotification({
        title: values.title,
        body: values.body,
        ...buildSelection(values),
        scheduledAt,
      }),
    fieldNames: { dealerIds: 'dealers' },
    successMessage: ({ status, recipientCount }) =>
      status === 'sent'
        ? `Sent to ${formatCount(recipientCount, 'dealer')}`
        : 'Notification scheduled',
    onSuccess: ({ id }) => openNotification(id),
    onAlreadySaved: openNotification,
  });
  const selection = useWatch({ control: form.control, compute: buildSelection });
  const preview = useDebouncedQuery(previewNotification(selection));
  const recipientCount = preview.isCurrent ? preview.data.recipientCount : null;

  const buildCounterProps = (maxLength) => ({
    maxLength,
    hint: (text) => `${formatNumber(text.length)} / ${formatNumber(maxLength)}`,
  });

  return (
    <FormScreen
      title="New notification"
      form={form}
      actions={<SendActions form={form} recipientCount={recipientCount} />}
    >
      <FormSection title="Message">
        <TextField
          form={form}
          name="title"
          label="Title"
          {...buildCounterProps(MAX_TITLE_LENGTH)}
        />
        <TextField
          form={form}
          name="body"
          label="Body"
          multiline
          {...buildCounterProps(MAX_BODY_LENGTH)}
        />
      </FormSection>
      <FormSection title="Recipients">
        <SegmentedField
          form={form}
          name="audience"
          label="Recipients"
          isLabelHidden
          options={AUDIENCE_OPTIONS}
        />
        {selection.audience === 'region' && (
          <PickerField form={form} name="region" label="Region" picker={RegionPicker} />
        )}
        {selection.audience === 'selected' && (
          <ChosenDealersField form={form} name="dealers" label="Dealers" />
        )}
        <RecipientNotice selection={selection} preview={preview} />
        <AppText variant="secondary">{DELIVERY_NOTE}</AppText>
      </FormSection>
    </FormScreen>
  );
}
