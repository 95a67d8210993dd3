import { useNavigation } from '@react-navigation/native';

import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { getCurrentMonth } from '../../utils/periods';
import { TopDealerRow } from './TopDealerRow';

export function TopDealerSection({ dashboard: { topDealers, currentDate } }) {
  const navigation = useNavigation();
  const openRanking = () =>
    navigation.push('Report', { type: 'sales-by-dealer', ...getCurrentMonth(currentDate) });

  return (
    <Section
      title="Top dealers this month"
      action={{ label: 'See all', 'aria-label': 'See all dealers by sales', onPress: openRanking }}
    >
      <RowCard>
        {topDealers.map((dealer, index) => (
          <TopDealerRow key={dealer.dealerId} item={dealer} rank={index + 1} />
        ))}
      </RowCard>
    </Section>
  );
}
