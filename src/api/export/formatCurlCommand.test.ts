import { execFileSync } from 'node:child_process';
import { USER_AGENTS } from '../analysis/deviceProfiles';
import { formatCurlCommand } from './formatCurlCommand';

/** Runs the command in a shell whose `curl` is a function that prints its arguments. */
function getCurlArguments(hop) {
  const script = `curl() { printf '%s\\n' "$@"; }; ${formatCurlCommand(hop, 'desktop')}`;
  return execFileSync('sh', ['-c', script], { encoding: 'utf8' }).trimEnd().split('\n');
}

describe('formatCurlCommand', () => {
  it.each(["https://a.example/';echo${IFS}x;'", 'https://a.example/?a=$(echo)&b=`echo`!*'])(
    'passes %s as one unchanged argument',
    (url) => {
      expect(getCurlArguments({ url, method: 'GET' }).at(-1)).toBe(url);
    },
  );

  it.each([
    ['HEAD', '--head'],
    ['GET', '--include'],
  ])('repeats a %s request with %s', (method, expectedOption) => {
    expect(getCurlArguments({ url: 'https://a.example/', method })).toContain(expectedOption);
  });

  it("sends the User-Agent of the trace's device profile", () => {
    expect(getCurlArguments({ url: 'https://a.example/', method: 'GET' })).toContain(
      `User-Agent: ${USER_AGENTS.desktop}`,
    );
  });
});
