import { createSampleAnalysis } from '../../../dev/samples/sampleAnalyses';
import { formatReport } from './formatReport';

describe('formatReport', () => {
  it('lists the destination, assessment and chain', () => {
    const analysis = createSampleAnalysis(
      ['https://short.example/a', 'https://paypal.com.check.example/a'],
      {
        updatedAt: new Date(2027, 0, 8).toISOString(),
      },
    );
    expect(formatReport(analysis).split('\n')).toEqual([
      'Destination: https://paypal.com.check.example/a',
      'This link ends here after 1 redirect.',
      '',
      'Assessment: Likely a trap',
      '- This is not paypal.com. The real site is check.example.',
      '',
      'Chain, traced as Android:',
      '1. https://short.example/a (301 Moved Permanently, 80 ms)',
      '2. https://paypal.com.check.example/a (200 OK, 80 ms)',
      '',
      'Checked with Linkloupe on 8 Jan 2027',
    ]);
  });

  it('ends the chain of a failed trace with its sanitized target', () => {
    const analysis = createSampleAnalysis(['https://short.example/a'], {
      status: 'failed',
      errorCode: 'invalid_redirect',
      destinationState: null,
      finalUrl: null,
      failedUrl: 'http://\u202emoc.knab',
    });
    expect(formatReport(analysis)).toContain('2. http://%E2%80%AEmoc.knab (Invalid redirect)');
  });
});
