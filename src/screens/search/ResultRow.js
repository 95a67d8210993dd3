import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { RecordRow } from '../../components/RecordRow';
import { getRecordRoute } from '../../components/records/recordRoutes';
import { useNumberFormat } from '../../hooks/useNumberFormat';

/** `group` is an entry of RESULT_GROUPS. Memoized, so that typing renders no earlier match. */
export const ResultRow = memo(function ResultRow({ group, match }) {
  const navigation = useNavigation();
  const { formatMoney } = useNumberFormat();
  return (
    <RecordRow
      {...group.describeMatch(match, formatMoney)}
      onPress={() => navigation.push(...getRecordRoute(group.recordType, match.id))}
    />
  );
});
