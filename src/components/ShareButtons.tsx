import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { QrCodeDialog } from './QrCodeDialog';

type Props = { url: string; onShare(url: string): void; isDisabled?: boolean };

const SHARE_ICON = Platform.OS === 'ios' ? 'export-variant' : 'share-variant-outline';

/** Sends a link on, through the share sheet or as a QR code. It belongs at the end of a row. */
export function ShareButtons({ url, onShare, isDisabled = false }: Props) {
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);

  function showQrCode() {
    Keyboard.dismiss();
    setIsQrCodeOpen(true);
  }

  return (
    <View style={styles.buttons}>
      <IconButton icon="qrcode" label="Show QR code" isDisabled={isDisabled} onPress={showQrCode} />
      <IconButton
        icon={SHARE_ICON}
        label="Share link"
        isDisabled={isDisabled}
        onPress={() => onShare(url)}
      />
      {isQrCodeOpen && <QrCodeDialog url={url} onClose={() => setIsQrCodeOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginEnd: -spacing.md },
});
