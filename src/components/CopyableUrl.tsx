import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { SecondaryText } from './SecondaryText';
import { UrlText } from './UrlText';

type Props = { label: string; url: string; onCopy(url: string): void };

export function CopyableUrl({ label, url, onCopy }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <SecondaryText variant="labelMedium">{label}</SecondaryText>
        <UrlText url={url} variant="excerpt" />
      </View>
      <IconButton
        icon="content-copy"
        label={`Copy ${label}`}
        onPress={() => onCopy(url)}
        style={styles.copyButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  copyButton: { marginEnd: -spacing.md, marginVertical: -spacing.xs },
});
