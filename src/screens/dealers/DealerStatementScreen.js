import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';

import { getDealerStatement } from '../../api/dealers';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { ExportButton } from '../../components/ExportButton';
import { PagedList } from '../../components/list/PagedList';
import { PeriodChip } from '../../components/PeriodChip';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { Toolbar } from '../../components/screen/Toolbar';
import { StateMessage } from '../../components/StateMessage';
import { useBusiness } from '../../context/SessionContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getCurrentMonth } from '../../utils/periods';
import { StatementRow } from './StatementRow';
import { StatementSummaryCard } from './StatementSummaryCard';

const EMPTY_STATE = {
  icon: FileText,
  title: 'Nothing in this period',
  message: 'No invoice or payment is dated in it. Choose another period above.',
};

export function DealerStatementScreen({ route }) {
  const { dealer } = route.params;
  const { currentDate } = useBusiness();
  const [period, setPeriod] = useState(() => getCurrentMonth(currentDate));
  const request = getDealerStatement(dealer.id, period);
  const list = usePagedQuery(request);

  return (
    <Screen
      title="Statement"
      query={list.query}
      footer={<ExportButton request={request} />}
      hasToolbar
    >
      <Toolbar>
        <Row>
          <Column isFlexible>
            <AppText variant="section" numberOfLines={2}>
              {dealer.name}
            </AppText>
          </Column>
          <PeriodChip period={period} onChange={setPeriod} />
        </Row>
      </Toolbar>
      <PagedList
        list={list}
        header={list.firstPage && <StatementSummaryCard statement={list.firstPage} />}
        row={StatementRow}
        emptyState={<StateMessage {...EMPTY_STATE} isCompact />}
      />
    </Screen>
  );
}
