import { create as createQrCode } from 'qrcode';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, spacing } from '../theme';
import { AppDialog } from './AppDialog';
import { Button } from './Button';
import { Notice } from './Notice';
import { UrlText } from './UrlText';

type Props = { url: string; onClose(): void };

// The capacity of the largest QR code (version 40) at error correction level M.
const MAX_QR_BYTE_LENGTH = 2331;
const QR_CODE_SIZE = 216;

function QrCode({ text }: { text: string }) {
  const { size, data } = createQrCode(text, { errorCorrectionLevel: 'M' }).modules;
  const darkSquares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return (
    <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
      <Path d={darkSquares.join('')} fill="black" />
    </Svg>
  );
}

export function QrCodeDialog({ url, onClose }: Props) {
  const isTooLong = new TextEncoder().encode(url).length > MAX_QR_BYTE_LENGTH;
  return (
    <AppDialog
      title="QR code"
      onDismiss={onClose}
      actions={<Button label="Close" onPress={onClose} />}
    >
      {isTooLong ? (
        <Notice
          tone="caution"
          title="Too long for a QR code"
          message="A QR code holds about 2,300 characters. Remove some parameters, or share the link instead."
        />
      ) : (
        <View accessible role="img" aria-label="QR code of the link" style={styles.quietZone}>
          <QrCode text={url} />
        </View>
      )}
      <UrlText url={url} variant="excerpt" />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark modules on a light margin in both themes.
  quietZone: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radius.control,
    backgroundColor: 'white',
  },
});
