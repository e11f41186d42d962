import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { PROGRESS_LABELS } from '../../../api/messages/securityMessages';
import type { CheckProgress } from '../../../api/security/fetchReport';
import { Button } from '../../../components/Button';
import { SecondaryText } from '../../../components/SecondaryText';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { WrapRow } from '../../../components/WrapRow';
import { useAppTheme } from '../../../theme';

type Props = { progress: CheckProgress; onCancel(): void };

function QuotaCountdown({ resumeTime }: { resumeTime: number }) {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const remainingSec = Math.max(0, Math.round((resumeTime - currentTime) / 1000));
  return (
    <SecondaryText style={styles.countdown}>
      A free key allows 4 requests a minute. Continuing in {remainingSec} s.
    </SecondaryText>
  );
}

export function CheckProgressRow({ progress, onCancel }: Props) {
  const { colors } = useAppTheme();
  const label = PROGRESS_LABELS[progress.status];
  useAnnouncement(label);
  return (
    <View>
      <WrapRow>
        <ActivityIndicator color={colors.primary} />
        <Text variant="titleSmall" style={styles.label}>
          {label}
        </Text>
        <Button label="Cancel" accessibilityLabel="Cancel the check" onPress={onCancel} />
      </WrapRow>
      {progress.status === 'waiting_for_quota' ? (
        <QuotaCountdown key={progress.resumeTime} resumeTime={progress.resumeTime} />
      ) : (
        <SecondaryText>The check goes on if you leave this screen.</SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
});
