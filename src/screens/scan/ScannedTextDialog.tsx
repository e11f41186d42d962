import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { sanitizeText } from '../../api/text/sanitizeText';
import { AppDialog } from '../../components/AppDialog';
import { Button } from '../../components/Button';
import { SecondaryText } from '../../components/SecondaryText';
import { MONOSPACE_FONT, radius, spacing, useAppTheme } from '../../theme';
import { useClipboard } from '../hooks/useClipboard';

type Props = { text: string; onClose(): void };

export function ScannedTextDialog({ text, onClose }: Props) {
  const { colors } = useAppTheme();
  const { copyText } = useClipboard();
  const shownText = text.split(/\r?\n/).map(sanitizeText).join('\n');

  function handleCopy() {
    copyText(shownText, 'Text copied');
    onClose();
  }

  return (
    <AppDialog
      title="Not a web link"
      onDismiss={onClose}
      actions={
        <>
          <Button label="Copy text" onPress={handleCopy} />
          <Button label="Scan again" onPress={onClose} />
        </>
      }
    >
      <SecondaryText>This is what the code says. Nothing was done with it.</SecondaryText>
      <Text
        selectable
        variant="bodyMedium"
        style={[styles.text, { backgroundColor: colors.surfaceVariant }]}
      >
        {shownText}
      </Text>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: MONOSPACE_FONT, padding: spacing.md, borderRadius: radius.control },
});
