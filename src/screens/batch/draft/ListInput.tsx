import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '../../../api/text/formatCount';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { WrapRow } from '../../../components/WrapRow';
import { useStores } from '../../AppContext';
import { useClipboard } from '../../hooks/useClipboard';

type Props = { errorMessage: string | null; onPaste(): void };

// A native text field lays out its whole text on every change.
const MAX_EDITABLE_LENGTH = 20_000;

function LongListNotice({ text, errorMessage }: { text: string; errorMessage: string | null }) {
  useAnnouncement(errorMessage);
  return (
    <Notice
      tone={errorMessage === null ? 'neutral' : 'danger'}
      title={`Long list: ${formatCount(text.length, 'character')}`}
      message={
        errorMessage ?? 'It is too long to edit here. To change it, clear it and paste again.'
      }
    />
  );
}

export function ListInput({ errorMessage, onPaste }: Props) {
  const { batch } = useStores();
  const text = useStore(batch, (state) => state.draft.text);
  const { pasteText } = useClipboard();
  const [clearedText, setClearedText] = useState('');
  const setText = (nextText: string) => batch.getState().changeDraft({ text: nextText });

  function clearText() {
    setClearedText(text);
    setText('');
  }

  function appendText(pastedText: string) {
    batch.getState().appendText(pastedText);
    onPaste();
  }

  return (
    <>
      {text.length > MAX_EDITABLE_LENGTH ? (
        <LongListNotice text={text} errorMessage={errorMessage} />
      ) : (
        <TextField
          label="Links to check"
          placeholder="Paste up to 1,000 links, as a list or a spreadsheet table"
          value={text}
          onChangeText={setText}
          errorMessage={errorMessage}
          inputMode="url"
          multiline
          isMonospace={text !== ''}
          style={styles.field}
        />
      )}
      <WrapRow>
        <Button
          label="Paste"
          icon="content-paste"
          variant="tonal"
          onPress={() => pasteText(appendText)}
          style={styles.pasteButton}
        />
        {text !== '' && <Button label="Clear list" icon="close" onPress={clearText} />}
        {text === '' && clearedText !== '' && (
          <Button label="Undo clear" icon="undo" onPress={() => setText(clearedText)} />
        )}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  field: { height: 132, textAlignVertical: 'top' },
  pasteButton: { flexGrow: 1 },
});
