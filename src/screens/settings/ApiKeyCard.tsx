import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { KEYSTORE_ERROR_MESSAGES } from '../../api/messages/securityMessages';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { LeaveGuard } from '../../components/LeaveGuard';
import { SecondaryText } from '../../components/SecondaryText';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { WrapRow } from '../../components/WrapRow';
import { spacing } from '../../theme';
import { useApiKeyStatus } from '../hooks/useApiKeyStatus';
import { useClipboard } from '../hooks/useClipboard';
import { useOpenInBrowser } from '../hooks/useOpenInBrowser';
import { RemoveKeyButton } from './RemoveKeyButton';
import { useApiKeyForm } from './useApiKeyForm';

const API_KEY_PAGE_URL = 'https://www.virustotal.com/gui/my-apikey';

export function ApiKeyCard() {
  const status = useApiKeyStatus();
  const form = useApiKeyForm();
  const { pasteText } = useClipboard();
  const openInBrowser = useOpenInBrowser();
  const isSaved = status === 'saved';
  const notice = form.notice ?? (status === 'unreadable' ? KEYSTORE_ERROR_MESSAGES.read : null);
  useAnnouncement(notice?.title ?? null);

  return (
    <Card>
      <WrapRow style={styles.header}>
        <Text role="heading" variant="titleMedium">
          VirusTotal
        </Text>
        {isSaved && <Badge tone="accent" icon="lock-outline" label="Key saved" />}
      </WrapRow>
      <TextField
        label="VirusTotal API key"
        placeholder={isSaved ? 'New key' : 'Your key'}
        secureTextEntry
        importantForAutofill="no"
        returnKeyType="done"
        value={form.text}
        errorMessage={form.errorMessage}
        onChangeText={form.changeText}
        onSubmitEditing={form.saveKey}
        accessory={
          form.text === '' ? (
            <IconButton
              icon="content-paste"
              label="Paste key"
              onPress={() => pasteText(form.changeText)}
            />
          ) : (
            <IconButton icon="close" label="Clear key" onPress={() => form.changeText('')} />
          )
        }
      />
      <WrapRow>
        <Button
          label="Save"
          variant="filled"
          isDisabled={!form.hasText}
          onPress={form.saveKey}
          style={styles.button}
        />
        <Button
          label="Test"
          variant="tonal"
          isDisabled={!form.hasText && !isSaved}
          isBusy={form.isTesting}
          onPress={form.testKey}
          style={styles.button}
        />
        <RemoveKeyButton
          isDisabled={!isSaved && status !== 'unreadable'}
          onRemove={form.removeKey}
        />
      </WrapRow>
      {notice && <Notice tone="caution" {...notice} />}
      <View>
        <SecondaryText>1. Create a free account at virustotal.com.</SecondaryText>
        <SecondaryText>2. Copy the API key from your profile.</SecondaryText>
        <Button
          label="Get a free key"
          icon="open-in-new"
          onPress={() => openInBrowser(API_KEY_PAGE_URL)}
          style={styles.link}
        />
      </View>
      <LeaveGuard
        title="Leave without saving the key?"
        confirmLabel="Leave"
        isActive={form.hasText}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  button: { flexGrow: 1 },
  link: { alignSelf: 'flex-start', marginStart: -spacing.sm, marginBottom: -spacing.md },
});
