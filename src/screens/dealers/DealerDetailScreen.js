import { getDealer } from '../../api/dealers';
import { DetailScreen } from '../../components/screen/DetailScreen';
import { useApiQuery } from '../../hooks/useApiQuery';
import { DealerDetail } from './DealerDetail';

export function DealerDetailScreen({ route }) {
  const query = useApiQuery(getDealer(route.params.dealerId));
  return query.data ? (
    <DealerDetail query={query} />
  ) : (
    <DetailScreen title="Dealer" query={query} />
  );
}
