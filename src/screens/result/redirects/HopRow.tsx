import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Hop } from '../../../api/analysis/analysisResult';
import type { DeviceProfile } from '../../../api/analysis/deviceProfiles';
import { describeSecurityCheck } from '../../../api/messages/assessmentMessages';
import { REDIRECT_KIND_LABELS } from '../../../api/messages/traceLabels';
import type { SecurityCheck } from '../../../api/storage/securityCheckSchema';
import { getHostname } from '../../../api/url/splitUrl';
import { Icon } from '../../../components/Icon';
import { SecondaryText } from '../../../components/SecondaryText';
import { StatusCodeBadge } from '../../../components/StatusCodeBadge';
import { UrlText } from '../../../components/UrlText';
import { WrapRow } from '../../../components/WrapRow';
import { spacing, useAppTheme } from '../../../theme';
import { UrlVerdict } from '../security/UrlVerdict';
import { HopDetails } from './HopDetails';

type Props = {
  hop: Hop;
  maxDurationMs: number;
  deviceProfile: DeviceProfile;
  completedCheck: SecurityCheck | null;
  checkAction: ReactNode;
};

export function HopRow({ hop, maxDurationMs, deviceProfile, completedCheck, checkAction }: Props) {
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const redirectLabel = hop.redirectKind && REDIRECT_KIND_LABELS[hop.redirectKind];
  const spokenParts = [
    `Hop ${hop.index + 1}`,
    `${hop.statusCode} ${hop.statusText}`,
    getHostname(hop.url),
    `${hop.durationMs} ms`,
    redirectLabel,
    completedCheck && describeSecurityCheck(completedCheck),
  ];
  const barStyle = { flex: hop.durationMs / maxDurationMs, backgroundColor: colors.primary };

  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.summary}>
          <View style={styles.row}>
            <WrapRow style={styles.status}>
              <StatusCodeBadge statusCode={hop.statusCode} statusText={hop.statusText} />
              <SecondaryText variant="bodySmall">{hop.durationMs} ms</SecondaryText>
            </WrapRow>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color={colors.onSurfaceVariant}
            />
          </View>
          <UrlText url={hop.url} variant="line" />
          <View style={[styles.barTrack, { backgroundColor: colors.surfaceVariant }]}>
            <View style={[styles.bar, barStyle]} />
          </View>
          {redirectLabel && <SecondaryText variant="bodySmall">{redirectLabel}</SecondaryText>}
          {completedCheck && <UrlVerdict check={completedCheck} />}
        </View>
      </TouchableRipple>
      {isExpanded && (
        <HopDetails hop={hop} deviceProfile={deviceProfile} extraAction={checkAction} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.md, paddingEnd: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  status: { flex: 1, justifyContent: 'space-between' },
  barTrack: { flexDirection: 'row', height: spacing.xs, borderRadius: 2 },
  bar: { minWidth: spacing.xs, borderRadius: 2 },
});
