import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import packageJson from '../../../package.json';
import { REDIRECT_LIMIT_RANGE, TIMEOUT_SEC_RANGE } from '../../api/storage/settingsRepository';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SecondaryText } from '../../components/SecondaryText';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../theme';
import { useStores } from '../AppContext';
import type { ScreenProps } from '../navigation';
import { ApiKeyCard } from './ApiKeyCard';
import { PrivacyCard } from './PrivacyCard';
import { Stepper } from './Stepper';

const THEME_CHOICES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { theme, redirectLimit, timeoutSec, saveHistory, changeSetting } = useStore(
    useStores().settings,
  );

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <ScreenScrollView>
        <Card title="Theme">
          <ChoiceChips
            label="Theme"
            choices={THEME_CHOICES}
            selectedValue={theme}
            onSelect={(value) => changeSetting('theme', value)}
          />
        </Card>
        <ApiKeyCard />
        <Card title="Analysis">
          <Stepper
            label="Redirect limit"
            description="Most redirects to follow"
            range={REDIRECT_LIMIT_RANGE}
            value={redirectLimit}
            onChange={(value) => changeSetting('redirectLimit', value)}
          />
          <Stepper
            label="Request timeout"
            description="Seconds for each hop"
            range={TIMEOUT_SEC_RANGE}
            value={timeoutSec}
            onChange={(value) => changeSetting('timeoutSec', value)}
          />
          <SwitchRow
            label="Save analyses to history"
            description="History stays on this phone"
            isOn={saveHistory}
            onChange={(isOn) => changeSetting('saveHistory', isOn)}
          />
        </Card>
        <PrivacyCard />
        <SecondaryText variant="bodySmall" style={styles.about}>
          Linkloupe {packageJson.version} · No accounts, no server
        </SecondaryText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { textAlign: 'center', marginTop: spacing.xs },
});
