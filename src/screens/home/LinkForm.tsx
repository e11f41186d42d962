import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { LINK_INPUT_ERROR_MESSAGES } from '../../api/messages/inputMessages';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { WrapRow } from '../../components/WrapRow';
import { useStores } from '../AppContext';
import { useClipboard } from '../hooks/useClipboard';
import { useAppNavigation } from '../navigation';
import { LinkPreview } from './LinkPreview';

/** `analysisId` is null if the text started no analysis. */
type Props = { onSubmit(analysisId: string | null): void };

export function LinkForm({ onSubmit }: Props) {
  const { fieldText, errorCode, setFieldText, receiveText } = useStore(useStores().linkInput);
  const navigation = useAppNavigation();
  const { pasteText } = useClipboard();
  const previewText = useDeferredValue(fieldText);

  function submitField() {
    // A second tap during the transition to Result would request the link twice.
    if (navigation.isFocused()) {
      onSubmit(receiveText(fieldText, 'field'));
    }
  }

  return (
    <>
      <TextField
        label="Link to check"
        placeholder="Paste a link, or a message with one"
        value={fieldText}
        onChangeText={setFieldText}
        onSubmitEditing={submitField}
        errorMessage={errorCode && LINK_INPUT_ERROR_MESSAGES[errorCode]}
        inputMode="url"
        enterKeyHint="go"
        multiline
        blurOnSubmit
        isMonospace={fieldText !== ''}
        style={styles.field}
        accessory={
          fieldText !== '' && (
            <IconButton icon="close-circle" label="Clear" onPress={() => setFieldText('')} />
          )
        }
      />
      {previewText !== '' && <LinkPreview text={previewText} onUseLink={setFieldText} />}
      <WrapRow>
        <Button
          label="Paste"
          icon="content-paste"
          variant="tonal"
          onPress={() => pasteText((text) => receiveText(text, 'paste'))}
          style={styles.pasteButton}
        />
        <Button
          label="Analyze"
          icon="magnify"
          variant="filled"
          onPress={submitField}
          style={styles.analyzeButton}
        />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 104, maxHeight: 164, lineHeight: 20, textAlignVertical: 'top' },
  pasteButton: { flexGrow: 1 },
  analyzeButton: { flexGrow: 5 },
});
