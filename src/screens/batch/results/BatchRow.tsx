import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useStore } from 'zustand';
import { summarizeLink } from '../../../api/batch/linkSummary';
import { getLastUrl } from '../../../api/storage/analysisRecord';
import type { Analysis } from '../../../api/storage/analysisSchema';
import type { BatchLink } from '../../../api/stores/batchStore';
import { formatCount } from '../../../api/text/formatCount';
import { sanitizeText } from '../../../api/text/sanitizeText';
import { Badge, type BadgeProps } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { OutcomeBadge } from '../../../components/OutcomeBadge';
import { RiskBadge } from '../../../components/RiskBadge';
import { SecondaryText } from '../../../components/SecondaryText';
import { StatusCodeBadge } from '../../../components/StatusCodeBadge';
import { UrlText } from '../../../components/UrlText';
import { VerdictChip } from '../../../components/VerdictChip';
import { WrapRow } from '../../../components/WrapRow';
import { spacing, useAppTheme } from '../../../theme';
import { useStores } from '../../AppContext';
import { useAppNavigation } from '../../navigation';

const WAITING_BADGE: BadgeProps = { tone: 'neutral', icon: 'clock-outline', label: 'Waiting' };
const RUNNING_BADGE: BadgeProps = { tone: 'accent', icon: 'magnify', label: 'Checking…' };

function LinkFindings({ analysis }: { analysis: Analysis }) {
  const { colors } = useAppTheme();
  const { outcome, riskLevel, verdict, lostTags } = useMemo(
    () => summarizeLink(analysis),
    [analysis],
  );
  const lastUrl = getLastUrl(analysis);
  const lastHop = analysis.hops.at(-1);
  return (
    <>
      {lastUrl !== analysis.normalizedUrl && (
        <View style={styles.destination}>
          <Icon name="arrow-right-bottom" color={colors.primary} size={16} />
          <View style={styles.content}>
            <UrlText url={lastUrl} variant="line" />
          </View>
        </View>
      )}
      {analysis.title !== null && (
        <Text variant="titleSmall" numberOfLines={2}>
          {sanitizeText(analysis.title)}
        </Text>
      )}
      <WrapRow style={styles.badges}>
        <RiskBadge riskLevel={riskLevel} />
        {outcome === 'reached' && lastHop ? (
          <StatusCodeBadge statusCode={lastHop.statusCode} statusText={lastHop.statusText} />
        ) : (
          <OutcomeBadge outcome={outcome} />
        )}
        {lostTags.length > 0 && (
          <Badge
            tone="caution"
            icon="tag-off-outline"
            label={`${formatCount(lostTags.length, 'tag')} lost`}
          />
        )}
        {verdict !== null && <VerdictChip verdict={verdict} />}
        {analysis.hopCount > 0 && (
          <SecondaryText variant="bodySmall">{formatCount(analysis.hopCount, 'hop')}</SecondaryText>
        )}
      </WrapRow>
    </>
  );
}

/** Selects no hop of a run, so that it renders only when its link starts and ends. */
export function BatchRow({ link }: { link: BatchLink }) {
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const analysis = useStore(link.store, (state) => state.analysis);
  const isRunning = useStore(link.store, (state) => state.run.status === 'running');
  const hasSaveFailed = useStore(link.store, (state) => state.hasSaveFailed);
  const isWaiting = useStore(
    useStores().batch,
    (state) => analysis.status === 'pending' && state.isQueued(link),
  );

  return (
    <TouchableRipple
      role="button"
      accessibilityHint="Opens the result"
      onPress={() => navigation.navigate('Result', { analysisId: link.analysisId })}
      style={{ backgroundColor: colors.surface }}
    >
      <View style={styles.row}>
        <SecondaryText variant="labelMedium" style={styles.rowNumber}>
          {link.index + 1}
        </SecondaryText>
        <View style={styles.content}>
          <UrlText url={analysis.normalizedUrl} variant="line" />
          {isRunning || isWaiting ? (
            <WrapRow>
              <Badge {...(isRunning ? RUNNING_BADGE : WAITING_BADGE)} />
            </WrapRow>
          ) : (
            <LinkFindings analysis={analysis} />
          )}
          {hasSaveFailed && (
            <WrapRow>
              <Badge tone="caution" icon="database-alert-outline" label="Not saved to history" />
            </WrapRow>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowNumber: { minWidth: spacing.lg, lineHeight: 20 },
  content: { flex: 1, gap: spacing.xs },
  destination: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  badges: { rowGap: spacing.xs },
});
