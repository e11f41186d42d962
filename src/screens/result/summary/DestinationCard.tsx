import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { describeOutcome } from '../../../api/messages/outcomeMessages';
import type { Assessment } from '../../../api/security/assessment';
import { getChainUrls } from '../../../api/storage/analysisRecord';
import type { Analysis } from '../../../api/storage/analysisSchema';
import { getOutcome } from '../../../api/storage/outcome';
import { formatCount } from '../../../api/text/formatCount';
import { getDisplayDomain } from '../../../api/url/getDisplayDomain';
import { splitAtDomain } from '../../../api/url/splitAtDomain';
import { AssessmentNotice } from '../../../components/AssessmentNotice';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { OutcomeBadge } from '../../../components/OutcomeBadge';
import { SecondaryText } from '../../../components/SecondaryText';
import { StatusCodeBadge } from '../../../components/StatusCodeBadge';
import { WrapRow } from '../../../components/WrapRow';
import { MAX_HEADING_FONT_SCALE, spacing } from '../../../theme';
import { PageDetails } from './PageDetails';

type Props = { analysis: Analysis; assessment: Assessment; onAnalyze(): void };

// A longer domain is set in smaller type, so that it rarely has to wrap.
const MAX_HEADLINE_LENGTH = 20;

function getHeadline(analysis: Analysis): string {
  if (analysis.destinationState === 'app_link') {
    return 'Another app';
  }
  const domains = getChainUrls(analysis).map((url) => splitAtDomain(url).domain);
  return getDisplayDomain(domains.filter(Boolean).at(-1) ?? '');
}

function TraceBadges({ analysis: { hops, hopCount } }: Pick<Props, 'analysis'>) {
  const lastHop = hops.at(-1);
  if (lastHop === undefined) {
    return null;
  }
  // "0 hops" beside a redirect to an unrequested URL would read as a contradiction.
  const shouldShowCount = hopCount > 0 || lastHop.redirectKind === null;
  return (
    <>
      {shouldShowCount && (
        <Badge
          tone="neutral"
          icon="transit-connection-variant"
          label={formatCount(hopCount, 'hop')}
        />
      )}
      <StatusCodeBadge statusCode={lastHop.statusCode} statusText={lastHop.statusText} />
    </>
  );
}

export function DestinationCard({ analysis, assessment, onAnalyze }: Props) {
  const outcome = getOutcome(analysis);
  const headline = getHeadline(analysis);
  const hasFailed = analysis.status === 'failed';
  const hasAssessment = analysis.status === 'done' || assessment.riskLevel !== 'none';

  return (
    <Card>
      <View>
        <Text
          role="heading"
          selectable
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          variant={headline.length > MAX_HEADLINE_LENGTH ? 'titleLarge' : 'headlineMedium'}
          style={styles.headline}
        >
          {headline}
        </Text>
        <SecondaryText>
          {hasFailed
            ? 'The trace stopped here, so the destination is not known.'
            : describeOutcome(analysis)}
        </SecondaryText>
        <WrapRow style={styles.badges}>
          {!hasFailed && outcome !== 'reached' && <OutcomeBadge outcome={outcome} />}
          <TraceBadges analysis={analysis} />
        </WrapRow>
      </View>
      {hasAssessment && (
        <AssessmentNotice assessment={assessment} isDestinationConfirmed={outcome === 'reached'} />
      )}
      <PageDetails analysis={analysis} />
      {outcome === 'pending' && (
        <Button label="Analyze" icon="magnify" variant="filled" onPress={onAnalyze} />
      )}
      {outcome === 'not_requested' && (
        <Button label="Continue the check" variant="tonal" onPress={onAnalyze} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { fontWeight: '700', writingDirection: 'ltr' },
  badges: { marginTop: spacing.sm },
});
