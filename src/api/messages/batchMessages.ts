import type { BatchFilter } from '../batch/linkCategories';
import type { RewrittenLink } from '../batch/rewriteLinks';
import { formatCount } from '../text/formatCount';
import { MAX_LINK_COUNT, type LinkList } from '../url/parseLinkList';
import { LINK_INPUT_ERROR_MESSAGES } from './inputMessages';

export const BATCH_FILTER_LABELS: Record<BatchFilter, string> = {
  all: 'All',
  broken: 'Broken',
  warnings: 'Warnings',
  tags_lost: 'Tags lost',
  unconfirmed: 'Unconfirmed',
};

export const EMPTY_FILTER_TITLES: Record<BatchFilter, string> = {
  all: 'No links',
  broken: 'No broken links found',
  warnings: 'No warning signs found',
  tags_lost: 'No lost tags found',
  unconfirmed: 'No unconfirmed links',
};

export const BATCH_PAUSE_MESSAGES = {
  offline: {
    title: "Paused: you're offline",
    message: 'The check continues by itself when you are back online.',
  },
  background: {
    title: 'Paused in the background',
    message: 'The check continues when you return to Linkloupe.',
  },
};

export function describeLinkListError(list: Extract<LinkList, { status: 'invalid' }>): string {
  switch (list.errorCode) {
    case 'no_link':
      return 'No links found. Paste or type web addresses, such as example.org/sale.';
    case 'too_many_links':
      return `This list has ${formatCount(list.linkCount, 'link')}. The limit is ${formatCount(MAX_LINK_COUNT, 'link')}, so check it in parts.`;
    default:
      return LINK_INPUT_ERROR_MESSAGES[list.errorCode];
  }
}

export function describeProgress(checkedCount: number, linkCount: number): string {
  return `${checkedCount.toLocaleString('en')} of ${linkCount.toLocaleString('en')} checked`;
}

/** Returns one sentence for each way in which a rewrite did not simply change a link. */
export function listRewriteNotes(links: RewrittenLink[], uniqueUrlCount: number): string[] {
  const countLinks = (status: RewrittenLink['status']) =>
    links.filter((link) => link.status === status).length;
  const notes: [linkCount: number, text: string][] = [
    [
      countLinks('protected'),
      'left unchanged: a signed, unsubscribe or e-mail link can stop working when it is edited.',
    ],
    [
      countLinks('too_long'),
      'left unchanged: the tags would exceed the limit of 4,096 characters.',
    ],
    [links.length - uniqueUrlCount, 'became the same as another and will not be checked twice.'],
  ];
  return notes
    .filter(([linkCount]) => linkCount > 0)
    .map(([linkCount, text]) => `${formatCount(linkCount, 'link')} ${text}`);
}
