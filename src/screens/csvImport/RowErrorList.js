import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { RecordRow } from '../../components/RecordRow';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';

const COLLAPSED_ERROR_COUNT = 5;

export function RowErrorList({ title, report: { rowErrors, errorCount, fields } }) {
  const { formatCount } = useNumberFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rowErrors.length === 0) return null;

  const shownErrors = isExpanded ? rowErrors : rowErrors.slice(0, COLLAPSED_ERROR_COUNT);
  const isCollapsed = shownErrors.length < rowErrors.length;
  // The server lists a limited number of errors, and a row can have several.
  const unlistedRowCount = errorCount - new Set(rowErrors.map(({ row }) => row)).size;
  const findLabel = (fieldName) => fields.find(({ name }) => name === fieldName)?.label;

  return (
    <Section
      title={title}
      action={isCollapsed && { label: 'Show all', onPress: () => setIsExpanded(true) }}
    >
      <RowCard>
        {shownErrors.map(({ row, field, column, message }) => (
          <RecordRow
            key={`${row} ${field}`}
            title={joinDetails(`Row ${row}`, column ?? findLabel(field))}
            subtitle={message}
            lineCount={0}
          />
        ))}
      </RowCard>
      {!isCollapsed && unlistedRowCount > 0 && (
        <AppText variant="secondary" align="center">
          And {formatCount(unlistedRowCount, 'more row')} with errors.
        </AppText>
      )}
    </Section>
  );
}
