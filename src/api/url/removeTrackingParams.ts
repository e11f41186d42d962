import { describeParam, describePathParam } from './describeParam';
import { buildUrl, parseEditableUrl, type EditableUrl, type QueryParam } from './editableUrl';
import { findProtectionReason, type ProtectionReason } from './findProtectionReason';
import { getHostname, splitPair, splitUrl } from './splitUrl';

export type RemovedParam = QueryParam & {
  /** Shown to users. */
  label: string;
  location: 'query' | 'path';
  /** The row's `order` in the query, or the number of kept segments after it in the path. */
  order: number;
};

type RemovalOutcome = {
  removedParams: RemovedParam[];
  /** Why the link's trackers were kept. Null if they were removed, or if it has none. */
  protectionReason: ProtectionReason | null;
};

function removePathTrackers(path: string, hostname: string) {
  const keptSegments: string[] = [];
  const removedParams: RemovedParam[] = [];
  // Counted from the end, so that a segment restored to a longer path cannot split "/dp/ID".
  for (const segment of path.split('/').reverse()) {
    const { rawKey: key, rawValue: value } = splitPair(segment);
    const description = value === '' ? null : describePathParam(key, hostname);
    if (description?.isTracker) {
      const order = keptSegments.length;
      removedParams.push({ key, value, label: description.label, location: 'path', order });
    } else {
      keptSegments.push(segment);
    }
  }
  return { path: keptSegments.reverse().join('/'), removedParams: removedParams.reverse() };
}

function removeQueryTrackers(params: QueryParam[], hostname: string) {
  const keptParams: QueryParam[] = [];
  const removedParams: RemovedParam[] = [];
  let order = -1;
  for (const param of params) {
    // Added rows get an `order` here, so that a restored row finds its index among them too.
    order = param.order ?? order + 1;
    const description = param.value === '' ? null : describeParam(param.key, hostname);
    if (description?.isTracker) {
      removedParams.push({ ...param, label: description.label, location: 'query', order });
    } else {
      keptParams.push(param.order === undefined ? { ...param, order } : param);
    }
  }
  const isQueryEmpty = keptParams.every(({ key, value }) => key === '' && value === '');
  return { params: isQueryEmpty ? [] : keptParams, removedParams };
}

/** The editor's form of `removeTrackingParams`, whose result `restoreRemovedParam` accepts. */
export function removeTrackingRows(
  editableUrl: EditableUrl,
): RemovalOutcome & { editableUrl: EditableUrl } {
  const { origin, path } = splitUrl(editableUrl.base);
  const hostname = getHostname(origin);
  const pathResult = removePathTrackers(path, hostname);
  const queryResult = removeQueryTrackers(editableUrl.params, hostname);
  const removedParams = [...pathResult.removedParams, ...queryResult.removedParams];
  if (removedParams.length === 0) {
    return { editableUrl, removedParams, protectionReason: null };
  }

  const protectionReason = findProtectionReason(editableUrl);
  if (protectionReason !== null) {
    return { editableUrl, removedParams: [], protectionReason };
  }
  return {
    editableUrl: {
      ...editableUrl,
      base: origin + pathResult.path,
      params: queryResult.params,
      hasEmptyQuery: false,
    },
    removedParams,
    protectionReason: null,
  };
}

/** Removes the known trackers that have a value, and keeps the exact bytes of everything else. */
export function removeTrackingParams(url: string): RemovalOutcome & { url: string } {
  const { editableUrl, removedParams, protectionReason } = removeTrackingRows(
    parseEditableUrl(url),
  );
  return { url: buildUrl(editableUrl), removedParams, protectionReason };
}

function restorePathSegment(base: string, { key, value, order }: RemovedParam): string {
  const { origin, path } = splitUrl(base);
  const segments = path.split('/');
  segments.splice(Math.max(1, segments.length - order), 0, `${key}=${value}`);
  return origin + segments.join('/');
}

/** Undoes one removal of `removeTrackingRows`, in any order and after any other edits. */
export function restoreRemovedParam(
  editableUrl: EditableUrl,
  removedParam: RemovedParam,
): EditableUrl {
  const { label, location, ...param } = removedParam;
  if (location === 'path') {
    return { ...editableUrl, base: restorePathSegment(editableUrl.base, removedParam) };
  }
  const params = [...editableUrl.params];
  const nextIndex = params.findIndex(({ order = Infinity }) => order > param.order);
  params.splice(nextIndex === -1 ? params.length : nextIndex, 0, param);
  return { ...editableUrl, params };
}
