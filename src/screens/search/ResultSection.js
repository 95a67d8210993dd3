import { useNavigation } from '@react-navigation/native';

import { getRecordRoute } from '../../components/records/recordRoutes';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { ResultRow } from './ResultRow';

// The server returns at most this many matches in a group, so a full group may have more.
const MAX_GROUP_SIZE = 5;

/** `group` is an entry of RESULT_GROUPS. */
export function ResultSection({ group, matches, q }) {
  const navigation = useNavigation();
  const { title, recordType, listParams } = group;
  const [listRouteName] = getRecordRoute(recordType, null);
  const seeAllAction = matches.length === MAX_GROUP_SIZE && {
    label: 'See all',
    'aria-label': `See all matching ${title.toLowerCase()}`,
    onPress: () => navigation.push(listRouteName, { ...listParams, q }),
  };

  return (
    <Section title={title} action={seeAllAction}>
      <RowCard>
        {matches.map((match) => (
          <ResultRow key={match.id} group={group} match={match} />
        ))}
      </RowCard>
    </Section>
  );
}
