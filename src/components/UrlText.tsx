import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { sanitizeUrl } from '../api/text/sanitizeText';
import { truncateWithEllipsis } from '../api/text/truncateText';
import { splitAtDomain } from '../api/url/splitAtDomain';
import { MONOSPACE_FONT, useAppTheme } from '../theme';

type Props = {
  url: string;
  /**
   * 'full' wraps the whole URL. 'excerpt' wraps and shortens the parts around the domain. 'line'
   * is one line inside a pressable row, without "https://", and is not selectable.
   */
  variant?: 'full' | 'excerpt' | 'line';
};

const EXCERPT_PREFIX_LENGTH = 48;
const EXCERPT_REMAINDER_LENGTH = 80;

/** Draws a URL left to right, with its registrable domain in bold and never truncated. */
export const UrlText = memo(function UrlText({ url, variant = 'full' }: Props) {
  const { colors } = useAppTheme();
  const { scheme, userinfo, subdomains, domain, remainder } = splitAtDomain(sanitizeUrl(url));
  const plainStyle = [styles.text, { color: colors.onSurfaceVariant }];
  const domainStyle = [styles.text, styles.domain, { color: colors.onSurface }];
  const isSchemeHidden = variant === 'line' && scheme === 'https://';
  const prefix = (isSchemeHidden ? '' : scheme) + userinfo + subdomains;
  const isFull = variant === 'full';
  const shownPrefix = isFull ? prefix : truncateWithEllipsis(prefix, EXCERPT_PREFIX_LENGTH);
  const shownRemainder = isFull
    ? remainder
    : truncateWithEllipsis(remainder, EXCERPT_REMAINDER_LENGTH);

  if (variant === 'line') {
    return (
      <View style={styles.line}>
        <Text numberOfLines={1} style={[plainStyle, styles.linePrefix]}>
          {shownPrefix}
        </Text>
        <Text style={[domainStyle, styles.lineDomain]}>{domain}</Text>
        <Text numberOfLines={1} style={[plainStyle, styles.lineRemainder]}>
          {shownRemainder}
        </Text>
      </View>
    );
  }
  return (
    <Text selectable style={plainStyle}>
      {shownPrefix}
      <Text style={domainStyle}>{domain}</Text>
      {shownRemainder}
    </Text>
  );
});

const styles = StyleSheet.create({
  text: { fontFamily: MONOSPACE_FONT, fontSize: 13, lineHeight: 20, writingDirection: 'ltr' },
  domain: { fontWeight: '700' },
  line: { flexDirection: 'row' },
  linePrefix: { flexShrink: 1 },
  lineDomain: { flexShrink: 0, maxWidth: '100%' },
  lineRemainder: { flex: 1 },
});
