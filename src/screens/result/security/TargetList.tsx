import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text, TouchableRipple } from 'react-native-paper';
import { getTargetLabel } from '../../../api/messages/securityMessages';
import type { CheckTarget } from '../../../api/security/listCheckTargets';
import { findUrlChecks } from '../../../api/security/securityChecks';
import type { Analysis } from '../../../api/storage/analysisSchema';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SecondaryText } from '../../../components/SecondaryText';
import { UrlText } from '../../../components/UrlText';
import { WrapRow } from '../../../components/WrapRow';
import { spacing, useAppTheme } from '../../../theme';
import { UrlVerdict } from './UrlVerdict';
import { useCheckRun } from './useCheckRun';

type Props = { analysis: Analysis; targets: CheckTarget[]; onSelectUrl(url: string): void };

function CheckStatus({ analysis, hopUrl }: { analysis: Analysis; hopUrl: string }) {
  const run = useCheckRun({ analysisId: analysis.id, hopUrl });
  const { completedCheck, unfinishedCheck } = findUrlChecks(analysis.securityChecks, hopUrl);
  if (completedCheck !== null) {
    return <UrlVerdict check={completedCheck} />;
  }
  const idleLabel = unfinishedCheck === null ? 'Not checked' : 'Not finished';
  return <SecondaryText variant="bodySmall">{run ? 'Checking…' : idleLabel}</SecondaryText>;
}

export function TargetList({ analysis, targets, onSelectUrl }: Props) {
  const { colors } = useAppTheme();
  if (targets.length === 0) {
    return null;
  }
  return (
    <Card isFlush>
      <View style={styles.header}>
        <Text role="heading" variant="titleMedium">
          Other addresses
        </Text>
        <SecondaryText>
          A scam can send checkers on to a harmless site, so each hop can be checked too.
        </SecondaryText>
      </View>
      {targets.map((target) => (
        <Fragment key={target.url}>
          <Divider />
          <TouchableRipple
            role="button"
            accessibilityHint="Shows the check of this address"
            onPress={() => onSelectUrl(target.url)}
          >
            <View style={styles.row}>
              <View style={styles.rowContent}>
                <WrapRow style={styles.rowHeader}>
                  <Text variant="titleSmall">{getTargetLabel(target)}</Text>
                  <CheckStatus analysis={analysis} hopUrl={target.url} />
                </WrapRow>
                <UrlText url={target.url} variant="line" />
              </View>
              <Icon name="chevron-right" color={colors.onSurfaceVariant} />
            </View>
          </TouchableRipple>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, padding: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingStart: spacing.lg,
  },
  rowContent: { flex: 1, gap: spacing.xs },
  rowHeader: { justifyContent: 'space-between' },
});
