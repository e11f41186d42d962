import { META_NAMES } from './MetadataCollector';

// Only the first word of a name is searched for, because pages also write "og&#x3A;title".
const META_NAME_PREFIXES = new Set(META_NAMES.map((name) => name.split(/\W/)[0]));

const MARKER_ATTRIBUTES = [
  { name: 'name|property', value: [...META_NAME_PREFIXES].join('|') },
  { name: 'http-equiv', value: 'refresh' },
  { name: 'rel', value: 'canonical' },
  { name: 'type', value: 'application/ld' },
];

// The name is a lookbehind, because a search for one first character is several times faster.
const ATTRIBUTE_PATTERNS = MARKER_ATTRIBUTES.map(
  ({ name, value }) => `(?<=(?:${name})\\s{0,32}=)[\\s"']{0,32}(?:${value})\\b`,
);
const ATTRIBUTE_MARKER = new RegExp(`=(?:${ATTRIBUTE_PATTERNS.join('|')})`, 'i');

/** False only if `html` holds no `<meta>`, `<link>`, `<base>` or JSON-LD tag with relevant data. */
export function hasMetadataMarker(html: string): boolean {
  return ATTRIBUTE_MARKER.test(html) || /<base/i.test(html);
}

export function hasTitleMarker(html: string): boolean {
  return /<title/i.test(html);
}
