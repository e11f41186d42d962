import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { BATCH_PAUSE_MESSAGES, describeProgress } from '../../../api/messages/batchMessages';
import { DEVICE_PROFILE_LABELS } from '../../../api/messages/traceLabels';
import { selectCheckedCount } from '../../../api/stores/batchStore';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { SecondaryText } from '../../../components/SecondaryText';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { WrapRow } from '../../../components/WrapRow';
import { useStores } from '../../AppContext';

function ProgressCounter() {
  const { batch } = useStores();
  const checkedCount = useStore(batch, selectCheckedCount);
  const linkCount = useStore(batch, (state) => state.links.length);
  const deviceProfile = useStore(batch, (state) => state.deviceProfile);
  const isIdle = useStore(batch, (state) => state.status === 'idle');
  const progressText = describeProgress(checkedCount, linkCount);
  useAnnouncement(isIdle ? progressText : null);
  return (
    <>
      <WrapRow style={styles.headline}>
        <Text role="heading" variant="titleMedium" style={styles.count}>
          {progressText}
        </Text>
        <SecondaryText variant="bodySmall">
          Traced as {DEVICE_PROFILE_LABELS[deviceProfile]}
        </SecondaryText>
      </WrapRow>
      <ProgressBar label="Links checked" progress={checkedCount / linkCount} />
    </>
  );
}

function RerunButtons() {
  const { counts, runLinks } = useStore(useStores().batch);
  if (counts.unchecked + counts.failed === 0) {
    return null;
  }
  return (
    <WrapRow>
      {counts.unchecked > 0 && (
        <Button
          label="Check the rest"
          icon="play-outline"
          variant="tonal"
          onPress={() => runLinks('unchecked')}
          style={styles.button}
        />
      )}
      {counts.failed > 0 && (
        <Button
          label="Retry failed"
          icon="refresh"
          variant="tonal"
          onPress={() => runLinks('failed')}
          style={styles.button}
        />
      )}
    </WrapRow>
  );
}

function PauseNotice({ reason }: { reason: keyof typeof BATCH_PAUSE_MESSAGES }) {
  const { title, message } = BATCH_PAUSE_MESSAGES[reason];
  useAnnouncement(title);
  return <Notice tone="caution" icon="pause-circle-outline" title={title} message={message} />;
}

export function BatchProgress() {
  const { batch } = useStores();
  const status = useStore(batch, (state) => state.status);
  return (
    <Card>
      <ProgressCounter />
      {(status === 'offline' || status === 'background') && <PauseNotice reason={status} />}
      {status === 'idle' ? (
        <RerunButtons />
      ) : (
        <Button
          label="Cancel"
          icon="stop-circle-outline"
          variant="tonal"
          onPress={() => batch.getState().cancelBatch()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { justifyContent: 'space-between', rowGap: 0 },
  count: { fontVariant: ['tabular-nums'] },
  button: { flexGrow: 1 },
});
