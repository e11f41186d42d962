import { createSampleAnalysis } from '../../../dev/samples/sampleAnalyses';
import { categorizeLink } from './linkCategories';

it.each([
  ['a working link', {}, []],
  ['a pending link', { status: 'pending' }, ['unchecked']],
  ['a 404', { finalStatusCode: 404 }, ['broken']],
  ['a 503', { finalStatusCode: 503 }, ['broken', 'failed']],
  [
    'a timeout',
    { status: 'failed', errorCode: 'timeout', destinationState: null },
    ['broken', 'failed'],
  ],
  [
    'a rate limit',
    { finalStatusCode: 429, destinationState: 'blocked' },
    ['unconfirmed', 'failed'],
  ],
  ['a declined pause', { destinationState: 'not_requested' }, ['unconfirmed']],
])('categorizes %s', (_name, overrides, expectedCategories) => {
  const analysis = createSampleAnalysis(['https://shop.example/a'], overrides);
  expect(categorizeLink(analysis)).toEqual(['all', ...expectedCategories]);
});

it.each([
  ['warnings', ['https://paypal.com.check.example/a', 'https://shop.example/a']],
  ['tags_lost', ['https://shop.example/a?utm_source=ads', 'https://shop.example/b']],
])('finds %s in an earlier hop', (expectedCategory, chainUrls) => {
  expect(categorizeLink(createSampleAnalysis(chainUrls))).toEqual(['all', expectedCategory]);
});
