import { createSampleAnalysis } from '../../../dev/samples/sampleAnalyses';
import { findWorstCheck, getVerdict } from './verdict';

const HOP_URL = 'https://short.example/a';
const FINAL_URL = 'https://shop.example/';

describe('getVerdict', () => {
  it.each([
    [{ malicious: 1, suspicious: 5, harmless: 60 }, 'malicious'],
    [{ suspicious: 1, harmless: 60 }, 'suspicious'],
    [{ harmless: 1 }, 'clean'],
    [{ undetected: 1 }, 'clean'],
    [{ timeout: 70 }, 'unknown'],
  ])('rates %j as %s', (counts, expectedVerdict) => {
    expect(getVerdict({ malicious: 0, suspicious: 0, harmless: 0, undetected: 0, ...counts })).toBe(
      expectedVerdict,
    );
  });
});

describe('findWorstCheck', () => {
  const findVerdict = (...securityChecks) =>
    findWorstCheck(createSampleAnalysis([HOP_URL, FINAL_URL], { securityChecks }))?.verdict;

  it('returns the worst verdict among the hops', () => {
    expect(
      findVerdict(
        { hopUrl: FINAL_URL, state: 'completed', verdict: 'clean' },
        { hopUrl: HOP_URL, state: 'completed', verdict: 'suspicious' },
      ),
    ).toBe('suspicious');
  });

  it.each([
    ['an unfinished check', { hopUrl: FINAL_URL, state: 'queued', verdict: 'unknown' }],
    [
      'a URL outside the chain',
      { hopUrl: 'https://old.example/', state: 'completed', verdict: 'clean' },
    ],
  ])('ignores %s', (_description, check) => {
    expect(findVerdict(check)).toBeUndefined();
  });
});
