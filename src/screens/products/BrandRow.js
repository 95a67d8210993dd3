import { Avatar } from '../../components/Avatar';
import { RecordRow } from '../../components/RecordRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useNumberFormat } from '../../hooks/useNumberFormat';

export function BrandRow({ item: brand, onPress }) {
  const { formatCount } = useNumberFormat();

  return (
    <RecordRow
      leading={<Avatar name={brand.name} isMuted={!brand.active} />}
      title={brand.name}
      subtitle={formatCount(brand.productCount, 'product')}
      trailing={<StatusBadge status={brand.active ? 'active' : 'inactive'} />}
      onPress={() => onPress(brand)}
    />
  );
}
