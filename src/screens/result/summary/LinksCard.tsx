import { Divider } from 'react-native-paper';
import type { Assessment } from '../../../api/security/assessment';
import { getLastUrl } from '../../../api/storage/analysisRecord';
import type { Analysis } from '../../../api/storage/analysisSchema';
import { getOutcome } from '../../../api/storage/outcome';
import { parseHttpUrl } from '../../../api/url/parseUrl';
import { removeTrackingParams } from '../../../api/url/removeTrackingParams';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CopyableUrl } from '../../../components/CopyableUrl';
import { ShareButtons } from '../../../components/ShareButtons';
import { WrapRow } from '../../../components/WrapRow';
import { useClipboard } from '../../hooks/useClipboard';
import { useShareText } from '../../hooks/useShareText';
import { OpenInBrowserButton } from './OpenInBrowserButton';
import { RelatedLinks } from './RelatedLinks';

type Props = { analysis: Analysis; assessment: Assessment };

const LAST_URL_LABELS: Record<Analysis['status'], string> = {
  pending: 'Input URL',
  done: 'Final URL',
  failed: 'Last URL',
};

export function LinksCard({ analysis, assessment }: Props) {
  const { copyText } = useClipboard();
  const shareText = useShareText();
  const lastUrl = getLastUrl(analysis);
  const isWebUrl = parseHttpUrl(lastUrl) !== null;
  const { url: cleanUrl, removedParams } = removeTrackingParams(lastUrl);
  const isOpeningEncouraged = getOutcome(analysis) === 'reached' && assessment.riskLevel === 'none';

  return (
    <Card>
      <CopyableUrl label={LAST_URL_LABELS[analysis.status]} url={lastUrl} onCopy={copyText} />
      {isWebUrl && (
        <WrapRow>
          <OpenInBrowserButton
            label="Open in browser"
            url={lastUrl}
            assessment={assessment}
            variant={isOpeningEncouraged ? 'filled' : 'tonal'}
          />
          <ShareButtons url={lastUrl} onShare={shareText} />
        </WrapRow>
      )}
      {isWebUrl && removedParams.length > 0 && (
        <Button
          label="Copy without trackers"
          icon="broom"
          variant="tonal"
          onPress={() => copyText(cleanUrl, 'Link copied without trackers')}
        />
      )}
      <RelatedLinks analysis={analysis} assessment={assessment} />
      {analysis.status !== 'pending' && (
        <>
          <Divider />
          <CopyableUrl label="Input URL" url={analysis.inputUrl} onCopy={copyText} />
        </>
      )}
    </Card>
  );
}
