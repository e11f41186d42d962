import { memo } from 'react';
import { RISK_LEVEL_LABELS } from '../../api/messages/assessmentMessages';
import { assessUrl } from '../../api/security/assessment';
import { normalizeUrl } from '../../api/url/normalizeUrl';
import { parseLinkInput } from '../../api/url/parseLinkInput';
import { unwrapUrl } from '../../api/url/unwrapUrl';
import { AssessmentNotice } from '../../components/AssessmentNotice';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { UrlText } from '../../components/UrlText';
import { useAnnouncement } from '../../components/useAnnouncement';

type Props = { text: string; onUseLink(url: string): void };

function Warnings({ url }: { url: string }) {
  const assessment = assessUrl(url);
  const { riskLevel, warnings } = assessment;
  useAnnouncement(riskLevel === 'none' ? null : RISK_LEVEL_LABELS[riskLevel]);
  return warnings.length > 0 && <AssessmentNotice assessment={assessment} />;
}

function InnerLink({ url, onUseLink }: { url: string; onUseLink: Props['onUseLink'] }) {
  const { url: decodedUrl, wrapperNames } = unwrapUrl(url);
  const innerUrl = wrapperNames.length > 0 ? normalizeUrl(decodedUrl) : null;
  if (innerUrl === null) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon="package-variant"
      title={`Wrapped by ${[...new Set(wrapperNames)].join(', then ')}`}
      actions={<Button label="Use this link" onPress={() => onUseLink(innerUrl)} />}
    >
      <UrlText url={innerUrl} variant="excerpt" />
    </Notice>
  );
}

/** What the address alone tells, before any request. */
export const LinkPreview = memo(function LinkPreview({ text, onUseLink }: Props) {
  const input = parseLinkInput(text);
  if (input.status === 'invalid' || (input.urls.length > 1 && !input.isAmbiguous)) {
    return null;
  }
  const [url] = input.urls;
  return (
    <>
      <Warnings url={url} />
      <InnerLink url={url} onUseLink={onUseLink} />
    </>
  );
});
