import Constants from 'expo-constants';
import LogOut from 'lucide-react-native/icons/log-out';

import { Button } from '../../components/Button';
import { FormSection } from '../../components/form/FormSection';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePreferences } from '../../context/PreferencesContext';
import { useBusiness, useSession } from '../../context/SessionContext';
import { AccountCard } from './AccountCard';
import { CurrencyDisplaySection } from './CurrencyDisplaySection';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen() {
  const { signOut } = useSession();
  const { currency, timeZone } = useBusiness();
  const { appearance, updatePreferences } = usePreferences();

  return (
    <Screen title="Settings">
      <ScrollBody>
        <AccountCard />
        <CurrencyDisplaySection />
        <FormSection title="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={(value) => updatePreferences({ appearance: value })}
          />
        </FormSection>
        <FormSection title="About">
          <KeyValueRow label="Business currency" value={currency} />
          <KeyValueRow label="Business time zone" value={timeZone.replaceAll('_', ' ')} />
          <KeyValueRow label="Version" value={Constants.expoConfig?.version} />
        </FormSection>
        <Button label="Sign out" icon={LogOut} variant="tinted" onPress={signOut} />
      </ScrollBody>
    </Screen>
  );
}
