import { StyleSheet } from 'react-native';

import { findPreset } from '../utils/periods';
import { Chip } from './Chip';
import { Row } from './Row';

/** A chip for each of `presets`. The one that equals `period` is selected. */
export function PeriodPresetChips({ presets, period, onSelect }) {
  const selectedPreset = findPreset(presets, period);
  return (
    <Row isWrapping role="radiogroup" style={styles.presets}>
      {presets.map((preset) => (
        <Chip
          key={preset.label}
          label={preset.label}
          isSelected={preset === selectedPreset}
          onPress={() => onSelect(preset.period)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ presets: { rowGap: 0 } });
