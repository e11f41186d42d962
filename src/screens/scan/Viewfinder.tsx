import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../../components/Button';
import { SecondaryText } from '../../components/SecondaryText';
import { radius } from '../../theme';
import { useServices } from '../AppContext';

type Props = { isCameraOn: boolean; onScan(text: string): void; onError(): void };

const CORNER_MARKS =
  'M18 32V23a5 5 0 0 1 5-5h9M68 18h9a5 5 0 0 1 5 5v9M82 68v9a5 5 0 0 1-5 5h-9M32 82h-9a5 5 0 0 1-5-5v-9';

export function Viewfinder({ isCameraOn, onScan, onError }: Props) {
  const { Camera } = useServices().qrScanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <>
      <View accessible aria-label="Camera viewfinder" style={styles.frame}>
        {isCameraOn && <Camera isTorchOn={isTorchOn} onScan={onScan} onError={onError} />}
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNER_MARKS}
            fill="none"
            stroke="white"
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <SecondaryText style={styles.caption}>
        Point the camera at a QR code. Its link is checked, not opened.
      </SecondaryText>
      <Button
        label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
        icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
        variant="tonal"
        isDisabled={!isCameraOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  caption: { textAlign: 'center' },
});
