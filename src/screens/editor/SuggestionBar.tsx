import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { EditorState, EditorStore } from '../../api/stores/editorStore';
import { sanitizeText } from '../../api/text/sanitizeText';
import { findSuggestedValues } from '../../api/url/tagSuggestions';
import { Chip } from '../../components/Chip';
import { spacing } from '../../theme';
import { useStores } from '../AppContext';

function selectRowWithActiveValue({ draft, activeField }: EditorState) {
  return activeField?.name === 'value'
    ? draft.editableUrl.params.find(({ id }) => id === activeField.rowId)
    : undefined;
}

/** The values that the active tag had in earlier links. */
export function SuggestionBar({ store }: { store: EditorStore }) {
  const suggestions = useStore(useStores().campaigns, (state) => state.suggestions);
  const rowId = useStore(store, (state) => selectRowWithActiveValue(state)?.id);
  const values = useStore(
    store,
    useShallow((state) => {
      const row = selectRowWithActiveValue(state);
      return row === undefined ? [] : findSuggestedValues(suggestions, row);
    }),
  );

  if (rowId === undefined || values.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {values.map((value) => (
        <Chip
          key={value}
          label={sanitizeText(value)}
          aria-label={`Use ${sanitizeText(value)}`}
          icon="history"
          tone="accent"
          onPress={() => store.getState().changeRow(rowId, { value })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
