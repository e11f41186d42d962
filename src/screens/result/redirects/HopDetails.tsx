import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Hop } from '../../../api/analysis/analysisResult';
import type { DeviceProfile } from '../../../api/analysis/deviceProfiles';
import { formatCurlCommand } from '../../../api/export/formatCurlCommand';
import { sanitizeText, sanitizeUrl } from '../../../api/text/sanitizeText';
import { Button } from '../../../components/Button';
import { SecondaryText } from '../../../components/SecondaryText';
import { UrlText } from '../../../components/UrlText';
import { WrapRow } from '../../../components/WrapRow';
import { MONOSPACE_FONT, spacing } from '../../../theme';
import { useClipboard } from '../../hooks/useClipboard';

type Props = { hop: Hop; deviceProfile: DeviceProfile; extraAction: ReactNode };

function Detail({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View>
      <SecondaryText variant="labelMedium">{label}</SecondaryText>
      <Text selectable style={styles.value}>
        {children}
      </Text>
    </View>
  );
}

export function HopDetails({ hop, deviceProfile, extraAction }: Props) {
  const { copyText } = useClipboard();
  return (
    <View style={styles.details}>
      <Detail label="Method">{hop.method}</Detail>
      <Detail label="URL">
        <UrlText url={hop.url} />
      </Detail>
      {hop.locationHeader !== null && (
        <Detail label="Location">{sanitizeUrl(hop.locationHeader)}</Detail>
      )}
      <Detail label="Response headers">
        {hop.headers.length === 0 && 'None'}
        {hop.headers.map(([name, value], index) => (
          <Fragment key={index}>
            {index > 0 && '\n'}
            <Text style={styles.headerName}>{sanitizeText(name)}:</Text> {sanitizeText(value)}
          </Fragment>
        ))}
      </Detail>
      <WrapRow style={styles.actions}>
        <Button label="Copy URL" icon="content-copy" onPress={() => copyText(hop.url)} />
        <Button
          label="Copy as curl"
          icon="console"
          onPress={() => copyText(formatCurlCommand(hop, deviceProfile), 'Command copied')}
        />
        {extraAction}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingStart: spacing.md, paddingEnd: spacing.lg },
  value: { fontFamily: MONOSPACE_FONT, fontSize: 13, lineHeight: 20, writingDirection: 'ltr' },
  headerName: { fontFamily: MONOSPACE_FONT, fontWeight: '700' },
  actions: { marginStart: -spacing.sm, marginTop: -spacing.sm, rowGap: 0 },
});
