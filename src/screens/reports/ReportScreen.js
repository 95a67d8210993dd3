import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { ExportButton } from '../../components/ExportButton';
import { Select } from '../../components/form/Select';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/screen/Screen';
import { Toolbar } from '../../components/screen/Toolbar';
import { DealerPicker } from '../../components/sheet/DealerPicker';
import { StateMessage } from '../../components/StateMessage';
import { MODULES } from '../../constants/modules';
import { PeriodChips } from './PeriodChips';
import { REPORT_OPTIONS } from './reportDefinitions';
import { ReportRow } from './ReportRow';
import { ReportSummaryCard } from './ReportSummaryCard';
import { ReportTableHeader } from './ReportTableHeader';
import { useReport } from './useReport';
import { useTableColumns } from './useTableColumns';

export function ReportScreen({ navigation, route }) {
  const report = useReport(route.params);
  const columns = useTableColumns(report);
  // The list's header remounts when a report loads, which would close a picker inside it.
  const [isChoosingDealer, setIsChoosingDealer] = useState(false);
  const { definition, dealer, list } = report;

  function selectDealer(selectedDealer) {
    setIsChoosingDealer(false);
    report.setDealer(selectedDealer);
  }
  const clearAction = dealer && { label: 'Clear', onPress: () => selectDealer(null) };

  const exportButton = <ExportButton request={report.request} isDisabled={!list.items?.length} />;
  // A ranking has a row for every active dealer, so it is empty only without any.
  const emptyStateProps =
    definition.isRanking && !dealer
      ? {
          message: 'Each dealer is ranked here by their sales.',
          action: {
            label: 'Add dealer',
            icon: Plus,
            variant: 'tinted',
            needsConnection: true,
            onPress: () => navigation.navigate('DealerForm'),
          },
        }
      : {
          message: 'Try other dates or another report.',
          action: dealer && { ...clearAction, label: 'Show all dealers', variant: 'tinted' },
        };
  const emptyState = (
    <StateMessage
      icon={MODULES.Reports.icon}
      title={definition.emptyTitle}
      isCompact
      {...emptyStateProps}
    />
  );
  // Without a report, the card stays only if its dealer chip has a choice to undo.
  const summaryCard = (report.summary || list.query.isFetching || dealer) && (
    <ReportSummaryCard report={report} onChooseDealer={() => setIsChoosingDealer(true)} />
  );

  return (
    <Screen title="Reports" query={list.query} footer={exportButton} hasToolbar>
      <Toolbar>
        <Select
          label="Report"
          options={REPORT_OPTIONS}
          value={report.type}
          onChange={report.setType}
        />
        <PeriodChips period={report.period} onChange={report.setPeriod} />
      </Toolbar>
      <PagedList
        list={list}
        header={summaryCard}
        tableHeader={<ReportTableHeader report={report} columns={columns} />}
        row={ReportRow}
        rowProps={{ definition, columns, dealer }}
        getItemKey={(row) => definition.getRecord(row).id}
        emptyState={emptyState}
      />
      {isChoosingDealer && (
        <DealerPicker
          selectedIds={[dealer?.id]}
          headerAction={clearAction}
          onSelect={selectDealer}
          onClose={() => setIsChoosingDealer(false)}
        />
      )}
    </Screen>
  );
}
