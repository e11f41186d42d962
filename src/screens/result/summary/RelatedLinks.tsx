import { assessUrl, type Assessment } from '../../../api/security/assessment';
import type { Analysis } from '../../../api/storage/analysisSchema';
import { sanitizeText } from '../../../api/text/sanitizeText';
import { parseIntentUrl } from '../../../api/url/parseIntentUrl';
import { CopyableUrl } from '../../../components/CopyableUrl';
import { SecondaryText } from '../../../components/SecondaryText';
import { useClipboard } from '../../hooks/useClipboard';
import { OpenInBrowserButton } from './OpenInBrowserButton';

type Props = { analysis: Analysis; assessment: Assessment };

/** The links that the destination names: a page behind a sign-in, a fallback, a canonical URL. */
export function RelatedLinks({ analysis, assessment }: Props) {
  const { copyText } = useClipboard();
  const { finalUrl, protectedUrl } = analysis;
  const intent = finalUrl === null ? null : parseIntentUrl(finalUrl);
  const canonicalUrl = analysis.attribution?.canonicalUrl;

  function renderOpenableUrl(label: string, openLabel: string, url: string) {
    // Such a URL need not be in the chain, so it can have warning signs that the chain lacks.
    const urlAssessment = assessUrl(url);
    return (
      <>
        <CopyableUrl label={label} url={url} onCopy={copyText} />
        <OpenInBrowserButton
          label={openLabel}
          url={url}
          assessment={urlAssessment.riskLevel === 'danger' ? urlAssessment : assessment}
          variant="tonal"
        />
      </>
    );
  }

  return (
    <>
      {!!protectedUrl && renderOpenableUrl('Requested page', 'Open requested page', protectedUrl)}
      {!!intent?.packageName && (
        <SecondaryText selectable>Android app: {sanitizeText(intent.packageName)}</SecondaryText>
      )}
      {!!intent?.fallbackUrl &&
        renderOpenableUrl('Web fallback', 'Open web fallback', intent.fallbackUrl)}
      {!!canonicalUrl && canonicalUrl !== finalUrl && (
        <CopyableUrl label="Canonical URL" url={canonicalUrl} onCopy={copyText} />
      )}
    </>
  );
}
