import { useState } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { PeriodSheet } from '../../components/PeriodSheet';
import { useBusiness } from '../../context/SessionContext';
import { findPreset, listPeriodPresets } from '../../utils/periods';

const MAX_REPORT_DAY_COUNT = 366;

export function PeriodChips({ period, onChange }) {
  const { currentDate } = useBusiness();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const presets = listPeriodPresets(currentDate).filter(({ isCommon }) => isCommon);
  const options = presets.map((preset) => ({ label: preset.label, values: preset.period }));

  return (
    <>
      <ChipRow options={options} values={period} onChange={onChange}>
        <Chip
          label="Custom"
          isSelected={!findPreset(presets, period)}
          hasMenu
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <PeriodSheet
          period={period}
          maxDayCount={MAX_REPORT_DAY_COUNT}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
