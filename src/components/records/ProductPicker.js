import { listProducts } from '../../api/catalog';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { SearchablePicker } from '../sheet/SearchablePicker';
import { StatusBadge } from '../StatusBadge';

/** `filters` are those of `listProducts`. With `filters.dealer`, each row shows their stock. */
export function ProductPicker(props) {
  const { formatMoney, formatNumber } = useNumberFormat();

  function describeProduct({ name, sku, brandName, unitPrice, active, qtyOnHand }) {
    const stockText = Number.isInteger(qtyOnHand) && (
      <AppText variant="secondary" isNumeric>
        {formatNumber(qtyOnHand)} in stock
      </AppText>
    );
    return {
      title: name,
      subtitle: joinDetails(sku, brandName),
      value: formatMoney(unitPrice),
      trailing: active ? stockText : <StatusBadge status="inactive" />,
    };
  }

  return (
    <SearchablePicker
      title="Choose a product"
      searchPlaceholder="Search name or SKU"
      emptyMessage="Add a product first, in Products."
      buildRequest={listProducts}
      describeItem={describeProduct}
      {...props}
    />
  );
}
