import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import { parseStringPromise } from 'xml2js';
import { PROJECT_DIRECTORY } from '../../scripts/runCommand';

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

export function readPlist(filePath: string) {
  return parsePlist(readText(filePath));
}

/** Resolves with the root element. An element has `attributes`, and an array for each child tag. */
export function readXml(filePath: string) {
  return parseStringPromise(readText(filePath), { attrkey: 'attributes', explicitRoot: false });
}
