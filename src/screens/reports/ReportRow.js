import { useNavigation } from '@react-navigation/native';

import { Touchable } from '../../components/Touchable';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';
import { FigureLine } from './FigureLine';

export function ReportRow({ item, definition, columns, dealer }) {
  const navigation = useNavigation();
  const { formatAttainment } = useNumberFormat();
  const record = definition.getRecord(item);
  const attainment = item.attainmentPct && `${formatAttainment(item.attainmentPct)} of target`;

  return (
    <Touchable onPress={() => navigation.push(...definition.getRoute(record, dealer))}>
      <FigureLine
        testID="report-row"
        title={record.name}
        subtitle={joinDetails(item.rank && `#${item.rank}`, attainment || record.code)}
        columns={columns}
        figures={item}
      />
    </Touchable>
  );
}
