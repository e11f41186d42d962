import { decodeHTMLStrict } from 'entities/decode';

// A label is removed because it is not where its link leads, even if it resembles an address.
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // Slack: <url|label>
  [/<(https?:[^\s<>|]+)\|[^<>]*>/gi, ' $1 '],
  // Markdown: [label](url)
  [/\[[^[\]]*\](?=\((?:https?|mailto):)/gi, ' '],
  // Markdown table: |url|
  [/\|(https?:[^\s|]+)(?=\|)/gi, ' $1 '],
  // HTML: <a href="url">label</a>
  [/href=(?:"([^\s"]*)"|'([^\s']*)')/gi, ' $1$2 '],
  [/>[^<>]*<\/a>/gi, '> '],
  // JSON: https:\/\/example.com
  [/\\\//g, '/'],
  // Contact QR code: MECARD:N:Name;URL:url;
  [/;URL:([^\s;]+);/g, ' $1 '],
  // Defanged links in security reports: hxxps[://]example[.]com
  [/\[(\.|:|:\/\/)\]/g, '$1'],
  [/hxxp(?=s?:)/gi, 'http'],
];
// Text without any of these matches no replacement.
const MARKUP_HINT = /[<[|\\"';]|hxxp/i;
const CHARACTER_REFERENCE = /&#?\w+;/g;
const TEMPLATE_MACRO = /=\{\{[^{}\n]*\}\}/g;

/** Rewrites the links in `text` from the notation of a markup language to plain text. */
export function removeMarkup(text: string): string {
  let plainText = text;
  if (MARKUP_HINT.test(text)) {
    for (const [pattern, replacement] of REPLACEMENTS) {
      plainText = plainText.replace(pattern, replacement);
    }
  }
  return plainText
    .replace(CHARACTER_REFERENCE, (reference) => decodeHTMLStrict(reference))
    .replace(TEMPLATE_MACRO, (macro) => macro.replaceAll(' ', '%20'));
}
