import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { WrapRow } from '../../../components/WrapRow';
import { useOpenInBrowser } from '../../hooks/useOpenInBrowser';

type Props = {
  reportUrl: string | null;
  /** Absent if no scan can be started. */
  onRescan?(): void;
};

export function ReportActions({ reportUrl, onRescan }: Props) {
  const openInBrowser = useOpenInBrowser();
  return (
    <WrapRow>
      {onRescan && (
        <Button
          label="Rescan"
          icon="refresh"
          variant="tonal"
          onPress={onRescan}
          style={styles.button}
        />
      )}
      {reportUrl !== null && (
        <Button
          label="Open on VirusTotal"
          icon="open-in-new"
          onPress={() => openInBrowser(reportUrl)}
          style={styles.button}
        />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
