import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { searchRecords } from '../../api/search';
import { QueryFallback } from '../../components/QueryFallback';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StateMessage } from '../../components/StateMessage';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useDebouncedQuery } from '../../hooks/useDebouncedQuery';
import { RESULT_GROUPS } from './resultGroups';
import { ResultSection } from './ResultSection';

const START_STATE = {
  icon: Search,
  title: 'Find anything',
  message:
    'Dealers by name or code, products by name or SKU, customers by name or phone, and orders and invoices by number.',
};

const OFFLINE_STATE = {
  icon: WifiOff,
  title: 'Search needs a connection',
  message: 'The lists that this phone has already loaded are still in the menu.',
};

const NO_MATCHES_STATE = {
  icon: SearchX,
  title: 'No matches',
  message: 'Check the spelling, or try part of a name, code, phone or number.',
};

export function SearchResultList({ q, onClear }) {
  const isOnline = useIsOnline();
  const { data: results, error, isCurrent, refetch } = useDebouncedQuery(q && searchRecords(q));

  if (!isOnline && !isCurrent) return <StateMessage {...OFFLINE_STATE} isCompact />;
  if (!q) return <StateMessage {...START_STATE} isCompact />;
  if (!results) {
    return (
      <QueryFallback
        query={{ isError: Boolean(error), error, refetch }}
        skeleton={<SkeletonRows rowCount={4} hasLeading />}
        isCompact
      />
    );
  }

  const groups = RESULT_GROUPS.filter(({ key }) => results[key].length > 0);
  if (groups.length === 0) {
    const action = { label: 'Clear search', variant: 'tinted', onPress: onClear };
    return <StateMessage {...NO_MATCHES_STATE} action={action} isCompact />;
  }
  return groups.map((group) => (
    <ResultSection key={group.key} group={group} matches={results[group.key]} q={q} />
  ));
}
