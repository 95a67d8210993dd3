import Tags from 'lucide-react-native/icons/tags';

import { Notice } from '../../components/Notice';
import { useNumberFormat } from '../../hooks/useNumberFormat';

const MAX_NAME_COUNT = 20;

export function NewBrandsNotice({ report: { newBrands, dryRun } }) {
  const { formatCount } = useNumberFormat();
  if (newBrands.length === 0) return null;

  const heading = `${formatCount(newBrands.length, 'new brand')} ${dryRun ? 'will be added' : 'added'}`;
  const names = newBrands.slice(0, MAX_NAME_COUNT).join(', ');
  const ellipsis = newBrands.length > MAX_NAME_COUNT ? '…' : '';
  return <Notice tone="blue" icon={Tags} message={`${heading}: ${names}${ellipsis}`} />;
}
