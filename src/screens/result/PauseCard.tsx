import type { PausedRequest } from '../../api/analysis/analysisResult';
import { PAUSE_MESSAGES } from '../../api/messages/pauseMessages';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { UrlText } from '../../components/UrlText';
import { useAnnouncement } from '../../components/useAnnouncement';

type Props = { pausedRequest: PausedRequest; onAnswer(isApproved: boolean): void };

export function PauseCard({ pausedRequest, onAnswer }: Props) {
  const message = PAUSE_MESSAGES[pausedRequest.reason];
  useAnnouncement(message);
  return (
    <Card title="Check this address?">
      <Notice tone="caution" icon="hand-back-right-outline" message={message} />
      <UrlText url={pausedRequest.url} variant="excerpt" />
      <Button label="Stop here" variant="filled" onPress={() => onAnswer(false)} />
      <Button label="Check anyway" variant="tonal" onPress={() => onAnswer(true)} />
    </Card>
  );
}
