import { listActivity } from '../../api/activity';
import { ChipRow } from '../../components/ChipRow';
import { DealerFilterChip } from '../../components/list/DealerFilterChip';
import { ListScreen } from '../../components/list/ListScreen';
import { PeriodChip } from '../../components/PeriodChip';
import { ActivityRow } from '../../components/records/ActivityRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import { ACTIVITY_KINDS } from '../../constants/activityKinds';
import { MODULES } from '../../constants/modules';
import { useFilteredList } from '../../hooks/useFilteredList';

const NO_PERIOD = { from: null, to: null };
const DEFAULT_FILTERS = { dealer: null, kind: null, ...NO_PERIOD };

const KIND_CHIPS = [
  { label: 'All', values: { kind: null } },
  ...Object.entries(ACTIVITY_KINDS).map(([kind, { label }]) => ({ label, values: { kind } })),
];

const EMPTY_STATE = {
  icon: MODULES.Activity.icon,
  title: 'No activity yet',
  message: 'Every change that an administrator makes is listed here, with who made it and when.',
};

export function ActivityListScreen() {
  const list = useFilteredList(listActivity, DEFAULT_FILTERS);
  const { filters, updateFilters } = list;

  const chips = (
    <>
      <ChipRow>
        <DealerFilterChip
          dealer={filters.dealer}
          onChange={(dealer) => updateFilters({ dealer })}
        />
        <PeriodChip
          period={filters.from ? filters : null}
          onChange={updateFilters}
          onClear={() => updateFilters(NO_PERIOD)}
        />
      </ChipRow>
      <ChipRow options={KIND_CHIPS} values={filters} onChange={updateFilters} />
    </>
  );

  return (
    <ListScreen
      title="Activity"
      list={list}
      chips={chips}
      row={ActivityRow}
      skeleton={<SkeletonRows hasLeading />}
      empty={EMPTY_STATE}
    />
  );
}
