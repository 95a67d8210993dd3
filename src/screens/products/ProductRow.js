import { useNavigation } from '@react-navigation/native';

import { Badge } from '../../components/Badge';
import { RecordRow } from '../../components/RecordRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';

export function ProductRow({ item: product }) {
  const navigation = useNavigation();
  const { formatMoney } = useNumberFormat();
  const isHiddenByBrand = product.active && !product.brandActive;

  return (
    <RecordRow
      title={product.name}
      subtitle={joinDetails(product.sku, product.brandName, product.category)}
      value={formatMoney(product.unitPrice)}
      trailing={
        isHiddenByBrand ? (
          <Badge label="Brand inactive" tone="grey" />
        ) : (
          !product.active && <StatusBadge status="inactive" />
        )
      }
      onPress={() => navigation.push('ProductForm', { productId: product.id })}
    />
  );
}
