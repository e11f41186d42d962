import { memo, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import type { EditorRow, EditorStore } from '../../api/stores/editorStore';
import { sanitizeText } from '../../api/text/sanitizeText';
import { describeParam } from '../../api/url/describeParam';
import { isKeyMissing } from '../../api/url/editableUrl';
import { IconButton } from '../../components/IconButton';
import { SecondaryText } from '../../components/SecondaryText';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme';

type Props = { store: EditorStore; index: number; hostname: string };

const MAX_SIDE_BY_SIDE_LENGTH = 24;
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Reads the row as it was parsed, so that typing never changes the layout. */
function hasLongText({ original }: EditorRow): boolean {
  const texts = original === undefined ? [] : [original.key, original.value];
  return texts.some((text) => text.length > MAX_SIDE_BY_SIDE_LENGTH || text.includes('\n'));
}

/** Subscribes to its own row, so that a keystroke in another row does not render it. */
export const ParamRow = memo(function ParamRow({ store, index, hostname }: Props) {
  const row = useStore(store, ({ draft }) => draft.editableUrl.params[index]);
  const activeField = useStore(store, (state) =>
    state.activeField?.rowId === row?.id ? state.activeField : null,
  );
  const { changeRow, deleteRow, setActiveField } = store.getState();
  const { fontScale } = useWindowDimensions();
  const keyInputRef = useRef<TextInput>(null);
  const valueInputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (activeField !== null) {
      (activeField.name === 'key' ? keyInputRef : valueInputRef).current?.focus();
    }
  }, [activeField]);

  if (row === undefined) {
    return null;
  }
  const key = row.key.trim();
  const rowName = sanitizeText(key) || `parameter ${index + 1}`;
  const description = describeParam(key, hostname);
  const isMultiline = hasLongText(row);
  const isStacked = isMultiline || fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <View style={isStacked ? styles.stackedFields : styles.sideBySideFields}>
          <View style={!isStacked && styles.column}>
            <TextField
              ref={keyInputRef}
              label={`Key ${index + 1}`}
              isLabelHidden
              placeholder="Key"
              value={row.key}
              onChangeText={(text) => changeRow(row.id, { key: text })}
              onFocus={() => setActiveField({ rowId: row.id, name: 'key' })}
              onSubmitEditing={() => setActiveField({ rowId: row.id, name: 'value' })}
              errorMessage={isKeyMissing(row) ? 'Enter a key.' : null}
              enterKeyHint="next"
              blurOnSubmit={false}
              isMonospace={row.key !== ''}
            />
          </View>
          <View style={isStacked ? styles.stackedValue : styles.column}>
            <TextField
              ref={valueInputRef}
              label={`Value of ${rowName}`}
              isLabelHidden
              placeholder="Value"
              value={row.value}
              onChangeText={(text) => changeRow(row.id, { value: text })}
              onFocus={() => setActiveField({ rowId: row.id, name: 'value' })}
              enterKeyHint="done"
              multiline={isMultiline}
              blurOnSubmit
              isMonospace={row.value !== ''}
              style={styles.valueInput}
            />
          </View>
        </View>
        {description && (
          <SecondaryText variant="bodySmall" style={styles.description}>
            {description.label}
          </SecondaryText>
        )}
      </View>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${rowName}`}
        onPress={() => deleteRow(row.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginEnd: -spacing.md },
  content: { flex: 1, gap: spacing.xs },
  sideBySideFields: { flexDirection: 'row', gap: spacing.sm },
  stackedFields: { gap: spacing.xs },
  column: { flex: 1 },
  stackedValue: { marginStart: spacing.md },
  valueInput: { maxHeight: 120 },
  description: { marginStart: spacing.md },
});
