import { listProducts } from '../../api/catalog';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';
import { SearchablePicker } from '../sheet/SearchablePicker';
import { StatusBadge } from '../StatusBadge';
import { StockLabel } from './StockLabel';

/** `filters` are those of `listProducts`. With `filters.dealer`, each row shows their stock. */
export function ProductPicker(props) {
  const { formatMoney } = useNumberFormat();

  function describeProduct({ name, sku, brandName, unitPrice, active, qtyOnHand }) {
    const stockLabel = Number.isInteger(qtyOnHand) && (
      <StockLabel qtyOnHand={qtyOnHand} isShort={props.filters?.orderable && qtyOnHand === 0} />
    );
    return {
      title: name,
      subtitle: joinDetails(sku, brandName),
      value: formatMoney(unitPrice),
      trailing: active ? stockLabel : <StatusBadge status="inactive" />,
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
