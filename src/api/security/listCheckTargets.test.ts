import { createSampleAnalysis } from '../../../dev/samples/sampleAnalyses';
import { listCheckTargets } from './listCheckTargets';

const HOP_URL = 'https://short.example/a';
const FINAL_URL = 'https://shop.example/';

describe('listCheckTargets', () => {
  it('lists the destination before the other hops', () => {
    expect(listCheckTargets(createSampleAnalysis([HOP_URL, FINAL_URL]))).toEqual([
      { url: FINAL_URL, role: 'destination' },
      { url: HOP_URL, role: 'hop', hopIndex: 0 },
    ]);
  });

  it('lists a repeated URL once', () => {
    expect(listCheckTargets(createSampleAnalysis([FINAL_URL, HOP_URL, FINAL_URL]))).toHaveLength(2);
  });

  it.each([
    ['dns_error', FINAL_URL, FINAL_URL],
    ['invalid_redirect', 'javascript:void(0)', HOP_URL],
  ])('offers the last web address after %s', (errorCode, failedUrl, expectedUrl) => {
    const analysis = createSampleAnalysis([HOP_URL], {
      status: 'failed',
      finalUrl: null,
      errorCode,
      failedUrl,
    });
    expect(listCheckTargets(analysis)[0]).toEqual({ url: expectedUrl, role: 'last_reached' });
  });
});
