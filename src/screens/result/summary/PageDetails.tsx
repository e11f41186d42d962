import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { PageAttribution } from '../../../api/analysis/analysisResult';
import type { Analysis } from '../../../api/storage/analysisSchema';
import { formatPublishedDate } from '../../../api/text/formatTime';
import { sanitizeText } from '../../../api/text/sanitizeText';
import { IconButton } from '../../../components/IconButton';
import { SecondaryText } from '../../../components/SecondaryText';
import { spacing } from '../../../theme';
import { useClipboard } from '../../hooks/useClipboard';

function formatByline({ siteName, author, publishedDate }: PageAttribution): string {
  const parts = [
    siteName,
    author && `By ${author}`,
    publishedDate && formatPublishedDate(publishedDate),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** What the page says about itself. */
export function PageDetails({ analysis }: { analysis: Analysis }) {
  const { copyText } = useClipboard();
  const title = sanitizeText(analysis.title ?? '');
  const description = sanitizeText(analysis.description ?? '');
  const byline = analysis.attribution ? sanitizeText(formatByline(analysis.attribution)) : '';
  const copiedText = [title, description, byline].filter(Boolean).join('\n');
  if (copiedText === '') {
    return null;
  }

  return (
    <View style={styles.details}>
      <View style={styles.titleRow}>
        <Text selectable variant="titleMedium" style={styles.title}>
          {title || 'Untitled page'}
        </Text>
        <IconButton
          icon="content-copy"
          label="Copy title and description"
          onPress={() => copyText(copiedText, 'Title and description copied')}
          style={styles.copyButton}
        />
      </View>
      {description !== '' && <SecondaryText selectable>{description}</SecondaryText>}
      {byline !== '' && (
        <SecondaryText selectable variant="labelMedium">
          {byline}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
  titleRow: { flexDirection: 'row' },
  title: { flex: 1 },
  copyButton: { marginVertical: -spacing.md, marginEnd: -spacing.md },
});
