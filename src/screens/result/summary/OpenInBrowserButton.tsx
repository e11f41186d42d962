import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Assessment } from '../../../api/security/assessment';
import { AssessmentNotice } from '../../../components/AssessmentNotice';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { UrlText } from '../../../components/UrlText';
import { useOpenInBrowser } from '../../hooks/useOpenInBrowser';

type Props = { label: string; url: string; assessment: Assessment; variant: 'filled' | 'tonal' };

/** Asks first after a danger sign, or a malicious or suspicious verdict. */
export function OpenInBrowserButton({ label, url, assessment, variant }: Props) {
  const openInBrowser = useOpenInBrowser();
  const [isConfirming, setIsConfirming] = useState(false);
  const shouldConfirm =
    assessment.riskLevel === 'danger' || assessment.securityCheck?.verdict === 'suspicious';

  function openUrl() {
    setIsConfirming(false);
    void openInBrowser(url);
  }

  return (
    <>
      <Button
        label={label}
        icon="open-in-new"
        variant={variant}
        onPress={shouldConfirm ? () => setIsConfirming(true) : openUrl}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Open this link?"
          confirmLabel="Open anyway"
          onConfirm={openUrl}
          onCancel={() => setIsConfirming(false)}
        >
          <AssessmentNotice assessment={assessment} />
          <UrlText url={url} variant="excerpt" />
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
