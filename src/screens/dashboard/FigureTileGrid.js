import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Row';
import { MODULES } from '../../constants/modules';
import { OPEN_ORDER_STATUSES } from '../../constants/orders';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { UNPAID_STATUSES } from '../../utils/invoices';
import { FigureTile } from './FigureTile';

export function FigureTileGrid({ dashboard }) {
  const { push } = useNavigation();
  const { formatNumber, formatWholeMoney } = useNumberFormat();

  return (
    <Row gap="md" isWrapping style={styles.grid}>
      <FigureTile
        label="Open orders"
        value={formatNumber(dashboard.openOrderCount)}
        icon={MODULES.Orders.icon}
        background="brand"
        onPress={() => push('OrderList', { type: 'order', status: OPEN_ORDER_STATUSES })}
      />
      <FigureTile
        label="Pending bookings"
        value={formatNumber(dashboard.pendingBookingCount)}
        icon={CalendarClock}
        background="charcoal"
        onPress={() => push('OrderList', { type: 'booking', status: ['pending'] })}
      />
      <FigureTile
        label="Low stock"
        value={formatNumber(dashboard.lowStockCount)}
        icon={PackageMinus}
        background="charcoal"
        onPress={() => push('InventoryList', { lowStock: true })}
      />
      <FigureTile
        label="Unpaid invoices"
        value={formatWholeMoney(dashboard.unpaidInvoiceTotal)}
        icon={MODULES.Billing.icon}
        background="brand"
        onPress={() => push('InvoiceList', { status: UNPAID_STATUSES })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: 'stretch' } });
