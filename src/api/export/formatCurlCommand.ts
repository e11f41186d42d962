import type { Hop } from '../analysis/analysisResult';
import { buildRequestHeaders } from '../analysis/buildRequestHeaders';
import { USER_AGENTS, type DeviceProfile } from '../analysis/deviceProfiles';

function quoteForShell(argument: string): string {
  return `'${argument.replaceAll("'", String.raw`'\''`)}'`;
}

/** Returns a POSIX shell command that repeats the request of `hop`, without its cookies. */
export function formatCurlCommand(hop: Hop, deviceProfile: DeviceProfile): string {
  const headerOptions = Object.entries(buildRequestHeaders(USER_AGENTS[deviceProfile])).map(
    ([name, value]) => `--header ${quoteForShell(`${name}: ${value}`)}`,
  );
  const methodOption = hop.method === 'HEAD' ? '--head' : '--include';
  // Without --globoff, curl expands "{a,b}" and "[1-9]" in a URL to several requests.
  return ['curl --globoff', methodOption, ...headerOptions, quoteForShell(hop.url)].join(' ');
}
