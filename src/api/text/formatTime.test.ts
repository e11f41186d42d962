import { formatPublishedDate, formatRelativeTime } from './formatTime';

describe('formatRelativeTime', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['2027-01-08T11:59:30Z', 'just now'],
    ['2027-01-08T12:05:00Z', 'just now'],
    ['2027-01-08T11:55:00Z', '5 minutes ago'],
    ['2027-01-05T12:00:00Z', '3 days ago'],
  ])('formats %s as "%s"', (isoTime, expectedText) => {
    expect(formatRelativeTime(isoTime)).toBe(expectedText);
  });
});

describe('formatPublishedDate', () => {
  it("keeps the publisher's calendar day", () => {
    expect(formatPublishedDate('2026-11-03T23:30:00-08:00')).toBe('3 Nov 2026');
  });

  it.each(['01/02/2026', 'Spring 2026', '2026-02-31'])('leaves %j as written', (text) => {
    expect(formatPublishedDate(text)).toBe(text);
  });
});
