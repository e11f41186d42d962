import { getChainUrls } from '../../../api/storage/analysisRecord';
import type { Analysis } from '../../../api/storage/analysisSchema';
import { completeScheme } from '../../../api/url/editedLink';
import { parseHttpUrl } from '../../../api/url/parseUrl';
import type { RouteParams } from '../../navigation';

/** Opens the last web address of the chain, since an app link or an invalid target is not one. */
export function getEditorParams(analysis: Analysis): RouteParams['Editor'] {
  // Unlike `normalizedUrl`, `inputUrl` has the exact bytes and macros that the user entered.
  const originalUrl = completeScheme(analysis.inputUrl);
  const redirectTargets = getChainUrls(analysis).slice(1);
  const url = redirectTargets.reverse().find((target) => parseHttpUrl(target) !== null);
  return url === undefined || url === analysis.normalizedUrl
    ? { url: originalUrl }
    : { url, originalUrl };
}
