import { Figure } from '../../components/Figure';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormSection } from '../../components/form/FormSection';
import { Select } from '../../components/form/Select';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePreferences } from '../../context/PreferencesContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';

const SAMPLE_AMOUNT = '1234567.89';

const DISPLAY_OPTIONS = [
  { value: 'symbol', label: 'Symbol' },
  { value: 'code', label: 'Code' },
];

const NUMBER_FORMAT_OPTIONS = [
  { value: null, label: 'Same as this phone' },
  { value: 'en-US', label: '1,234,567.89' },
  { value: 'de-DE', label: '1.234.567,89' },
  { value: 'fr-FR', label: '1 234 567,89' },
  { value: 'de-CH', label: '1’234’567.89' },
  { value: 'en-IN', label: '12,34,567.89' },
];

export function CurrencyDisplaySection() {
  const { currencyDisplay, numberLocale, updatePreferences } = usePreferences();
  const { formatMoney } = useNumberFormat();

  return (
    <FormSection title="Currency display">
      <Figure label="Amounts look like this" value={formatMoney(SAMPLE_AMOUNT)} />
      <SegmentedControl
        label="Currency display"
        options={DISPLAY_OPTIONS}
        value={currencyDisplay}
        onChange={(value) => updatePreferences({ currencyDisplay: value })}
      />
      <FieldFrame label="Number format">
        <Select
          label="Number format"
          options={NUMBER_FORMAT_OPTIONS}
          value={numberLocale}
          onChange={(value) => updatePreferences({ numberLocale: value })}
        />
      </FieldFrame>
    </FormSection>
  );
}
