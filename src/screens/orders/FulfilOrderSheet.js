import { getOrder, transitionOrder } from '../../api/orders';
import { AppText } from '../../components/AppText';
import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { useApiForm } from '../../hooks/useApiForm';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { shiftDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ORDER_TYPE_LABELS } from './orderTypes';
import { StockShortageField } from './StockShortageField';
import { useOpenStock } from './useOpenStock';

const MAX_BACKDATED_DAYS = 31;

export function FulfilOrderSheet({ order, onClose }) {
  const currentDate = useCurrentDate();
  const { formatMoney } = useNumberFormat();
  const openStock = useOpenStock(order);

  const form = useApiForm({
    record: order,
    getValues: ({ lines, updatedAt }) => ({
      fulfilledOn: null,
      lines: lines.map(({ qty }) => ({ qty })),
      updatedAt,
    }),
    // The server dates the sale today when `fulfilledOn` is null.
    buildRequest: ({ fulfilledOn, updatedAt }) =>
      transitionOrder(order.id, { status: 'fulfilled', fulfilledOn, updatedAt }),
    reloadRequest: getOrder(order.id),
    successMessage: ({ invoiceNumber }) =>
      joinDetails(`${ORDER_TYPE_LABELS[order.type]} fulfilled`, `${invoiceNumber} issued`),
    onSuccess: onClose,
    onAlreadySaved: onClose,
  });

  function closeAndOpenStock(line) {
    onClose();
    openStock(line);
  }

  return (
    <FormSheet
      form={form}
      title={`Fulfil ${order.number}?`}
      subtitle={joinDetails(order.customerName, order.dealerName)}
      submitLabel="Fulfil and invoice"
      onClose={onClose}
    >
      <AppText color="textSecondary">
        The items leave the dealer’s stock, and the dealer is invoiced {formatMoney(order.total)}.
        This cannot be undone.
      </AppText>
      <DateField
        form={form}
        name="fulfilledOn"
        label="Fulfilled on"
        isTodayByDefault
        minimum={shiftDay(currentDate, -MAX_BACKDATED_DAYS)}
        maximum={currentDate}
      />
      {order.lines.map((line, index) => (
        <StockShortageField
          key={line.productId}
          form={form}
          line={line}
          index={index}
          onOpenStock={closeAndOpenStock}
        />
      ))}
    </FormSheet>
  );
}
