import { Badge } from '../../components/Badge';
import { RecordRow } from '../../components/RecordRow';
import { STATUSES } from '../../constants/statuses';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatDay } from '../../utils/dates';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { EXPORT_FIELD_NAMES } from './importOptions';

const ACTION_BADGES = {
  create: { label: 'New', tone: 'green' },
  update: { label: 'Changed', tone: 'blue' },
  unchanged: { label: 'Unchanged', tone: 'grey' },
};

const isBlank = (value) => (value ?? '') === '';

/** The values that a row gives or, for a changed record, its old and new values. */
export function SampleRow({
  sample: { row, action, values, changes },
  fields,
  givenFieldNames,
  titleFields,
}) {
  const { formatMoney, formatNumber, formatPercentage } = useNumberFormat();
  const formattersByKind = {
    text: String,
    amount: formatMoney,
    percentage: formatPercentage,
    integer: formatNumber,
    date: formatDay,
    boolean: (value) => (value ? 'Yes' : 'No'),
    choice: (value) => STATUSES[value]?.label ?? value,
  };
  const formatValue = ({ kind }, value) =>
    isBlank(value) ? 'empty' : formattersByKind[kind](value);

  function describeChange({ field: fieldName, oldValue, newValue }) {
    const field = fields.find(({ name }) => name === fieldName);
    return `${field.label}: ${formatValue(field, oldValue)} → ${formatValue(field, newValue)}`;
  }

  function describeValue(field) {
    const value = values[field.name];
    if (field.name === 'active') return STATUSES[value ? 'active' : 'inactive'].label;
    const text = formatValue(field, value);
    return ['text', 'choice'].includes(field.kind)
      ? text
      : preventLineBreaks(`${field.label} ${text}`);
  }

  const omittedNames = [...titleFields, ...EXPORT_FIELD_NAMES];
  const detailFields = fields.filter(
    ({ name }) =>
      givenFieldNames.includes(name) && !omittedNames.includes(name) && !isBlank(values[name]),
  );
  const details =
    action === 'update' ? changes.map(describeChange) : detailFields.map(describeValue);

  return (
    <RecordRow
      title={joinDetails(...titleFields.map((name) => values[name]))}
      subtitle={joinDetails(`Row ${row}`, ...details)}
      trailing={<Badge {...ACTION_BADGES[action]} />}
      lineCount={0}
    />
  );
}
