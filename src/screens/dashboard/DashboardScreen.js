import Search from 'lucide-react-native/icons/search';

import { getDashboard } from '../../api/dashboard';
import { DetailScreen } from '../../components/screen/DetailScreen';
import { HeaderButton } from '../../components/screen/HeaderButton';
import { useApiQuery } from '../../hooks/useApiQuery';
import { AttentionSection } from './AttentionSection';
import { DashboardSkeleton } from './DashboardSkeleton';
import { FigureTileGrid } from './FigureTileGrid';
import { GettingStartedCard } from './GettingStartedCard';
import { RecentActivitySection } from './RecentActivitySection';
import { SalesCard } from './SalesCard';
import { ShortcutSection } from './ShortcutSection';
import { TopDealerSection } from './TopDealerSection';

export function DashboardScreen({ navigation }) {
  const query = useApiQuery(getDashboard());
  // The connection banner states the age of the data while offline and after a failed refetch.
  const restoredAt = query.isFetchedAfterMount ? null : query.dataUpdatedAt;

  return (
    <DetailScreen
      title="Dashboard"
      query={query}
      skeleton={<DashboardSkeleton />}
      headerActions={
        <HeaderButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
      }
    >
      {(dashboard) => (
        <>
          {dashboard.dealerCount === 0 && <GettingStartedCard />}
          <SalesCard dashboard={dashboard} restoredAt={restoredAt} />
          <FigureTileGrid dashboard={dashboard} />
          {dashboard.dealerCount > 0 && <AttentionSection dashboard={dashboard} />}
          <ShortcutSection />
          {dashboard.topDealers.length > 0 && <TopDealerSection dashboard={dashboard} />}
          {dashboard.recentActivity.length > 0 && (
            <RecentActivitySection activities={dashboard.recentActivity} />
          )}
        </>
      )}
    </DetailScreen>
  );
}
