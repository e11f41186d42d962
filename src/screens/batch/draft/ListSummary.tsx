import { Text } from 'react-native-paper';
import type { RewrittenLink } from '../../../api/batch/rewriteLinks';
import { formatCount } from '../../../api/text/formatCount';
import { sanitizeText } from '../../../api/text/sanitizeText';
import type { DuplicateLink, SkippedLine } from '../../../api/url/parseLinkList';
import { Card } from '../../../components/Card';
import { SecondaryText } from '../../../components/SecondaryText';
import { UrlText } from '../../../components/UrlText';
import { ExpandableList } from './ExpandableList';

type Props = { links: RewrittenLink[]; duplicates: DuplicateLink[]; skippedLines: SkippedLine[] };

const LINE_EXCERPT_LENGTH = 200;

function renderLine(line: DuplicateLink | SkippedLine) {
  return (
    <>
      <SecondaryText variant="labelMedium">Line {line.lineNumber}</SecondaryText>
      {'url' in line ? (
        <UrlText url={line.url} variant="excerpt" />
      ) : (
        <Text variant="bodyMedium" numberOfLines={2}>
          {sanitizeText(line.text.slice(0, LINE_EXCERPT_LENGTH))}
        </Text>
      )}
    </>
  );
}

/** Accounts for every line of the list before any request is sent. */
export function ListSummary({ links, duplicates, skippedLines }: Props) {
  const linklessLines = skippedLines.filter(({ reason }) => reason === 'no_link');
  const tooLongLines = skippedLines.filter(({ reason }) => reason === 'url_too_long');
  return (
    <Card isFlush>
      <ExpandableList
        icon="link-variant"
        title={`${formatCount(links.length, 'link')} found`}
        items={links}
        renderItem={({ url }) => <UrlText url={url} variant="excerpt" />}
      />
      <ExpandableList
        icon="content-duplicate"
        title={`${formatCount(duplicates.length, 'duplicate')} dropped`}
        items={duplicates}
        renderItem={renderLine}
      />
      <ExpandableList
        icon="text-short"
        title={`${formatCount(linklessLines.length, 'line')} with no link`}
        items={linklessLines}
        renderItem={renderLine}
      />
      <ExpandableList
        icon="alert-outline"
        title={`${formatCount(tooLongLines.length, 'link')} over 4,096 characters skipped`}
        items={tooLongLines}
        renderItem={renderLine}
      />
    </Card>
  );
}
