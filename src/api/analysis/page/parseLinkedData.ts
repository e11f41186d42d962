/** A field is an empty string if the page does not declare it. */
type LinkedData = { author: string; publisher: string; datePublished: string };

type JsonObject = Record<string, unknown>;

// These bound the time that one page can block the UI.
const MAX_TOTAL_JSON_LENGTH = 64 * 1024;
const MAX_ITEM_COUNT = 20;
const MAX_STRING_LENGTH = 1000;

// Other types, such as Review and Comment, have an author who is not the page's.
const PAGE_TYPE = /(?:Article|Posting|Page|Report|Recipe|VideoObject)$/;

/** JSON-LD allows an array wherever it allows one value. */
function listItems(value: unknown): unknown[] {
  return Array.isArray(value) ? value.slice(0, MAX_ITEM_COUNT) : [value];
}

function listObjects(value: unknown): JsonObject[] {
  return listItems(value).filter(
    (item): item is JsonObject => typeof item === 'object' && item !== null,
  );
}

function listStrings(value: unknown): string[] {
  return listItems(value)
    .filter((item) => typeof item === 'string')
    .map((text) => text.slice(0, MAX_STRING_LENGTH));
}

/** Skips each text that would take the total length past `MAX_TOTAL_JSON_LENGTH`. */
function selectJsonTexts(jsonTexts: string[]): string[] {
  const selectedTexts: string[] = [];
  let totalLength = 0;
  for (const json of jsonTexts.slice(0, MAX_ITEM_COUNT)) {
    if (totalLength + json.length <= MAX_TOTAL_JSON_LENGTH) {
      selectedTexts.push(json);
      totalLength += json.length;
    }
  }
  return selectedTexts;
}

function parseNodes(json: string): JsonObject[] {
  try {
    return listObjects(JSON.parse(json)).flatMap((node) => listObjects(node['@graph'] ?? node));
  } catch {
    return [];
  }
}

/** An entity is a name, an object with a name, or a reference to the `@id` of another node. */
function joinNames(entities: unknown, nodesById: Map<unknown, JsonObject>): string {
  const objectNames = listObjects(entities).map(
    (entity) => entity.name ?? nodesById.get(entity['@id'])?.name,
  );
  return [...listStrings(entities), ...listStrings(objectNames)].join(', ');
}

/** Reads schema.org attribution from the texts of a page's JSON-LD scripts. */
export function parseLinkedData(jsonTexts: string[]): LinkedData {
  const nodes = selectJsonTexts(jsonTexts).flatMap(parseNodes);
  const nodesById = new Map(
    nodes.filter((node) => '@id' in node).map((node) => [node['@id'], node]),
  );
  const pageNodes = nodes.filter((node) =>
    listStrings(node['@type']).some((type) => PAGE_TYPE.test(type)),
  );
  const findValue = (key: keyof LinkedData) => pageNodes.find((node) => node[key])?.[key];
  return {
    author: joinNames(findValue('author'), nodesById),
    publisher: joinNames(findValue('publisher'), nodesById),
    datePublished: listStrings(findValue('datePublished'))[0] ?? '',
  };
}
