import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { truncateWithEllipsis } from '../../../api/text/truncateText';
import { sanitizeText } from '../../../api/text/sanitizeText';
import { describeParam } from '../../../api/url/describeParam';
import { getHostname } from '../../../api/url/splitUrl';
import type { ParamEvent, TracedParam } from '../../../api/url/traceParams';
import { Badge, type BadgeProps } from '../../../components/Badge';
import { SecondaryText } from '../../../components/SecondaryText';
import { WrapRow } from '../../../components/WrapRow';
import { MONOSPACE_FONT, spacing } from '../../../theme';
import type { TraceExtent } from './traceExtent';

type Props = { param: TracedParam; chainUrls: string[]; traceExtent: TraceExtent };

const MAX_TEXT_LENGTH = 200;

const EVENT_BADGES: Record<ParamEvent['type'], BadgeProps> = {
  added: { tone: 'accent', icon: 'plus-circle-outline', label: 'Added' },
  changed: { tone: 'caution', icon: 'swap-horizontal', label: 'Changed' },
  dropped: { tone: 'caution', icon: 'minus-circle-outline', label: 'Dropped' },
  restored: { tone: 'accent', icon: 'restore', label: 'Restored' },
};
const ARRIVED_BADGE: BadgeProps = { tone: 'success', label: 'Arrived' };
const UNCONFIRMED_BADGE: BadgeProps = {
  tone: 'neutral',
  icon: 'dots-horizontal',
  label: 'Kept so far',
};

function listFateBadges({ events, fate }: TracedParam, traceExtent: TraceExtent): BadgeProps[] {
  const eventBadges = events.map(({ type, redirectNumber }) => ({
    ...EVENT_BADGES[type],
    label: `${EVENT_BADGES[type].label} at hop ${redirectNumber}`,
  }));
  if (fate !== 'arrived' || traceExtent === 'none') {
    return eventBadges;
  }
  return [...eventBadges, traceExtent === 'complete' ? ARRIVED_BADGE : UNCONFIRMED_BADGE];
}

/** A key has the meaning that the last site to receive it gives it. */
function findDescription(param: TracedParam, chainUrls: string[]) {
  const lastUrlIndex = param.fate === 'dropped' ? param.redirectNumber - 1 : -1;
  return describeParam(param.key, getHostname(chainUrls.at(lastUrlIndex) ?? ''));
}

function formatText(text: string): string {
  return text === '' ? '(no value)' : sanitizeText(truncateWithEllipsis(text, MAX_TEXT_LENGTH));
}

export function TracedParamRow({ param, chainUrls, traceExtent }: Props) {
  const { key, firstValue, lastValue } = param;
  const description = findDescription(param, chainUrls);
  return (
    <View accessible style={styles.row}>
      <WrapRow style={styles.header}>
        <Text variant="bodyMedium" style={[styles.code, styles.key]}>
          {formatText(key)}
        </Text>
        {listFateBadges(param, traceExtent).map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </WrapRow>
      <Text selectable variant="bodyMedium" style={styles.code}>
        {firstValue !== lastValue && `${formatText(firstValue)} → `}
        {formatText(lastValue)}
      </Text>
      {description && (
        <SecondaryText variant="bodySmall">
          {description.label}
          {description.isTracker && ' · Tracker'}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { gap: spacing.xs },
  code: { fontFamily: MONOSPACE_FONT, letterSpacing: 0, writingDirection: 'ltr' },
  key: { flexGrow: 1, maxWidth: '100%', fontWeight: '700' },
});
