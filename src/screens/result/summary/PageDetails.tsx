import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { PageAttribution } from '../../../api/analysis/analysisResult';
import type { Analysis } from '../../../api/storage/analysisSchema';
import { formatPublishedDate } from '../../../api/text/formatTime';
import { sanitizeText } from '../../../api/text/sanitizeText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SecondaryText } from '../../../components/SecondaryText';
import { spacing } from '../../../theme';
import { useClipboard } from '../../hooks/useClipboard';

// Above this combined length, the title and description would push the actions off the screen.
const MAX_UNCOLLAPSED_LENGTH = 300;
const COLLAPSED_LINE_COUNT = 3;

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
  const [isExpanded, setIsExpanded] = useState(false);
  const title = sanitizeText(analysis.title ?? '');
  const description = sanitizeText(analysis.description ?? '');
  const byline = analysis.attribution ? sanitizeText(formatByline(analysis.attribution)) : '';
  const copiedText = [title, description, byline].filter(Boolean).join('\n');
  if (copiedText === '') {
    return null;
  }

  const isCollapsible = title.length + description.length > MAX_UNCOLLAPSED_LENGTH;
  // Android draws no ellipsis in selectable text.
  const textProps =
    isCollapsible && !isExpanded ? { numberOfLines: COLLAPSED_LINE_COUNT } : { selectable: true };
  return (
    <View style={styles.details}>
      <View style={styles.titleRow}>
        <Text {...textProps} variant="titleMedium" style={styles.title}>
          {title || 'Untitled page'}
        </Text>
        <IconButton
          icon="content-copy"
          label="Copy title and description"
          onPress={() => copyText(copiedText, 'Title and description copied')}
          style={styles.copyButton}
        />
      </View>
      {description !== '' && <SecondaryText {...textProps}>{description}</SecondaryText>}
      {byline !== '' && (
        <SecondaryText selectable variant="labelMedium">
          {byline}
        </SecondaryText>
      )}
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Show less' : 'Show more'}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
  titleRow: { flexDirection: 'row' },
  title: { flex: 1 },
  expandButton: { marginBottom: -spacing.md },
  copyButton: { marginVertical: -spacing.md, marginEnd: -spacing.md },
});
