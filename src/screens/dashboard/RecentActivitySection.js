import { useNavigation } from '@react-navigation/native';

import { ActivityRow } from '../../components/records/ActivityRow';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';

export function RecentActivitySection({ activities }) {
  const navigation = useNavigation();
  const openLog = () => navigation.push('ActivityList');

  return (
    <Section
      title="Recent activity"
      action={{ label: 'See all', 'aria-label': 'See all activity', onPress: openLog }}
    >
      <RowCard>
        {activities.map((activity) => (
          <ActivityRow key={activity.id} item={activity} isCompact />
        ))}
      </RowCard>
    </Section>
  );
}
