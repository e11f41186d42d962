import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { getRiskLevel } from '../api/security/assessment';
import type { HistoryEntry } from '../api/storage/historyEntry';
import { formatRelativeTime } from '../api/text/formatTime';
import { sanitizeText } from '../api/text/sanitizeText';
import { findChainWarnings } from '../api/url/findChainWarnings';
import { getHostname } from '../api/url/splitUrl';
import { spacing, useAppTheme } from '../theme';
import { FavouriteButton } from './FavouriteButton';
import { IconButton } from './IconButton';
import { OutcomeBadge } from './OutcomeBadge';
import { RiskBadge } from './RiskBadge';
import { SecondaryText } from './SecondaryText';
import { UrlText } from './UrlText';
import { VerdictChip } from './VerdictChip';
import { WrapRow } from './WrapRow';

export type HistoryRowProps = {
  entry: HistoryEntry;
  onOpen(entry: HistoryEntry): void;
  onCopy(entry: HistoryEntry): void;
  onToggleFavourite(entry: HistoryEntry): void;
  /** Offered to screen readers as an action, since they cannot swipe the row. */
  onDelete?(entry: HistoryEntry): void;
};

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** An app link has no host, so the last web host of its chain stands for it. */
function getTitle({ title, chain }: HistoryEntry): string {
  return sanitizeText(title ?? chain.urls.map(getHostname).filter(Boolean).at(-1) ?? '');
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  onOpen,
  onCopy,
  onToggleFavourite,
  onDelete,
}: HistoryRowProps) {
  const { colors } = useAppTheme();
  const { chain, verdict, outcome } = entry;
  const riskLevel = useMemo(
    () => getRiskLevel(findChainWarnings(chain), verdict),
    [chain, verdict],
  );

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <TouchableRipple
        role="button"
        accessibilityHint="Opens the result"
        accessibilityActions={onDelete && DELETE_ACTIONS}
        onAccessibilityAction={() => onDelete?.(entry)}
        onPress={() => onOpen(entry)}
        style={styles.pressable}
      >
        <View style={styles.content}>
          <Text variant="titleSmall" numberOfLines={2} style={styles.title}>
            {getTitle(entry)}
          </Text>
          <UrlText url={entry.url} variant="line" />
          <WrapRow style={styles.details}>
            <SecondaryText variant="bodySmall">{formatRelativeTime(entry.createdAt)}</SecondaryText>
            <RiskBadge riskLevel={riskLevel} />
            {outcome !== 'reached' && <OutcomeBadge outcome={outcome} />}
            {verdict !== null && <VerdictChip verdict={verdict} />}
          </WrapRow>
        </View>
      </TouchableRipple>
      <View style={styles.buttons}>
        <FavouriteButton isFavourite={entry.isFavourite} onPress={() => onToggleFavourite(entry)} />
        <IconButton icon="content-copy" label="Copy link" onPress={() => onCopy(entry)} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  pressable: { flex: 1, justifyContent: 'center' },
  content: { paddingVertical: spacing.md, paddingStart: spacing.lg, gap: spacing.xs },
  title: { fontSize: 15 },
  details: { rowGap: spacing.xs },
  buttons: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
