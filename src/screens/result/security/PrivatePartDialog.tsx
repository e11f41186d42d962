import { Divider, Text } from 'react-native-paper';
import { PRIVATE_PART_MESSAGES } from '../../../api/messages/securityMessages';
import type { PrivateParts } from '../../../api/url/findPrivateParts';
import { AppDialog } from '../../../components/AppDialog';
import { Button } from '../../../components/Button';
import { SecondaryText } from '../../../components/SecondaryText';
import { LabelledUrl } from './LabelledUrl';

type Props = {
  url: string;
  privateParts: PrivateParts;
  onAnswer(shouldSendPrivateParts: boolean): void;
  onCancel(): void;
};

/** Each choice comes before its URL, so that a long URL cannot push the main choice out of view. */
export function PrivatePartDialog({ url, privateParts, onAnswer, onCancel }: Props) {
  const reasons = privateParts.kinds.map((kind) => PRIVATE_PART_MESSAGES[kind]);
  return (
    <AppDialog
      title="This link has a private part"
      onDismiss={onCancel}
      actions={<Button label="Cancel" onPress={onCancel} />}
    >
      <Text variant="bodyMedium">{reasons.join(' ')}</Text>
      <SecondaryText>VirusTotal may open the link, and its other users can see it.</SecondaryText>
      <Button
        label="Check without the private part"
        variant="filled"
        onPress={() => onAnswer(false)}
      />
      <LabelledUrl label="This sends only" url={privateParts.publicUrl} />
      <Divider />
      <Button label="Send the whole link" variant="destructive" onPress={() => onAnswer(true)} />
      <LabelledUrl label="This sends" url={url} />
    </AppDialog>
  );
}
