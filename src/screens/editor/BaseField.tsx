import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { EDITOR_ERROR_MESSAGES } from '../../api/messages/editorMessages';
import type { EditorStore } from '../../api/stores/editorStore';
import { findBaseError } from '../../api/url/editedLink';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useClipboard } from '../hooks/useClipboard';

export function BaseField({ store }: { store: EditorStore }) {
  const base = useStore(store, ({ draft }) => draft.editableUrl.base);
  const { changeBase, commitBase, setActiveField } = store.getState();
  const { pasteText } = useClipboard();
  const [isFocused, setIsFocused] = useState(false);
  const errorCode = findBaseError(base);
  // Every address is invalid while it is half-typed.
  const isIncomplete = errorCode === 'invalid_base' && (isFocused || base === '');

  function pasteLink(text: string) {
    changeBase(text);
    commitBase();
  }

  return (
    <TextField
      label="Base URL"
      placeholder="Type or paste a link"
      value={base}
      onChangeText={changeBase}
      onFocus={() => {
        setIsFocused(true);
        setActiveField(null);
      }}
      onBlur={() => {
        setIsFocused(false);
        commitBase();
      }}
      errorMessage={errorCode === null || isIncomplete ? null : EDITOR_ERROR_MESSAGES[errorCode]}
      inputMode="url"
      enterKeyHint="done"
      multiline
      blurOnSubmit
      isMonospace={base !== ''}
      style={styles.field}
      accessory={
        base === '' && (
          <IconButton
            icon="content-paste"
            label="Paste"
            isHighlighted
            onPress={() => pasteText(pasteLink)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { maxHeight: 120 },
});
