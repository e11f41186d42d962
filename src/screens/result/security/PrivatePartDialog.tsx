import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { PRIVATE_PART_MESSAGES } from '../../../api/messages/securityMessages';
import type { PrivateParts } from '../../../api/url/findPrivateParts';
import { AppDialog } from '../../../components/AppDialog';
import { Button } from '../../../components/Button';
import { SecondaryText } from '../../../components/SecondaryText';
import { spacing } from '../../../theme';
import { LabelledUrl } from './LabelledUrl';

type Props = {
  url: string;
  privateParts: PrivateParts;
  onAnswer(shouldSendPrivateParts: boolean): void;
  onCancel(): void;
};

export function PrivatePartDialog({ url, privateParts, onAnswer, onCancel }: Props) {
  return (
    <AppDialog
      title="This link has a private part"
      onDismiss={onCancel}
      actions={
        <View style={styles.actions}>
          <Button
            label="Check without the private part"
            variant="filled"
            onPress={() => onAnswer(false)}
          />
          <Button
            label="Send the whole link"
            variant="destructive"
            onPress={() => onAnswer(true)}
          />
          <Button label="Cancel" onPress={onCancel} />
        </View>
      }
    >
      {privateParts.kinds.map((kind) => (
        <Text key={kind} variant="bodyMedium">
          {PRIVATE_PART_MESSAGES[kind]}
        </Text>
      ))}
      <SecondaryText>VirusTotal may open the link, and its other users can see it.</SecondaryText>
      <LabelledUrl label="The whole link" url={url} />
      <LabelledUrl label="Without the private part" url={privateParts.publicUrl} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, gap: spacing.xs },
});
