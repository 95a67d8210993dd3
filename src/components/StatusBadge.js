import { STATUSES } from '../constants/statuses';
import { Badge } from './Badge';

export function StatusBadge({ status }) {
  return <Badge {...STATUSES[status]} />;
}
