import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { WrapRow } from '../../components/WrapRow';
import { useAppNavigation } from '../navigation';

export function ToolRow() {
  const navigation = useAppNavigation();
  return (
    <WrapRow style={styles.row}>
      <Button label="Scan QR" icon="qrcode-scan" onPress={() => navigation.navigate('Scan')} />
      <Button label="Build link" icon="link-plus" onPress={() => navigation.navigate('Editor')} />
      <Button
        label="Check many"
        icon="format-list-checks"
        onPress={() => navigation.navigate('Batch')}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', gap: 0 },
});
