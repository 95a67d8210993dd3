import { useWatch } from 'react-hook-form';

import { previewOrder } from '../../api/orders';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { PickerField } from '../../components/form/PickerField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { DealerPicker } from '../../components/sheet/DealerPicker';
import { useBusiness } from '../../context/SessionContext';
import { useDebouncedQuery } from '../../hooks/useDebouncedQuery';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';
import { CreditWarning } from './CreditWarning';
import { CustomerPicker } from './CustomerPicker';
import { buildPreviewBody } from './orderFormValues';
import { OrderItemsSection } from './OrderItemsSection';
import { ORDER_TYPE_LABELS } from './orderTypes';
import { useOrderForm } from './useOrderForm';

const TYPE_OPTIONS = Object.entries(ORDER_TYPE_LABELS).map(([value, label]) => ({ value, label }));

export function OrderForm({ order, initialValues }) {
  const { currentDate } = useBusiness();
  const { formatMoney } = useNumberFormat();
  const form = useOrderForm(order, initialValues);
  const values = useWatch({ control: form.control });
  const { type, dealer, lines } = values;
  const preview = useDebouncedQuery(dealer && previewOrder(buildPreviewBody(values, order?.id)));
  const totalText = lines.length > 0 && preview.data && formatMoney(preview.data.total);

  function clearOtherDealersCustomer(selectedDealer) {
    if (selectedDealer.id !== dealer?.id) form.setValue('customer', null, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={order ? `Edit ${order.number}` : `New ${type}`}
      form={form}
      submitLabel={joinDetails(order ? 'Save changes' : `Create ${type}`, totalText)}
    >
      <Card gap="lg">
        <SegmentedField form={form} name="type" label="Type" isLabelHidden options={TYPE_OPTIONS} />
        {type === 'booking' && (
          <DateField
            form={form}
            name="bookingDate"
            label="Booking date"
            isTodayByDefault
            minimum={currentDate}
          />
        )}
        <PickerField
          form={form}
          name="dealer"
          label="Dealer"
          picker={DealerPicker}
          filters={{ status: 'active' }}
          onChange={clearOtherDealersCustomer}
        />
        <CreditWarning credit={preview.data} />
        <PickerField
          form={form}
          name="customer"
          label="Customer"
          hint={dealer ? undefined : 'Choose the dealer first'}
          isDisabled={!dealer}
          picker={CustomerPicker}
          dealer={dealer}
        />
      </Card>
      <OrderItemsSection form={form} dealer={dealer} preview={preview} />
    </FormScreen>
  );
}
