import { shareAsync } from 'expo-sharing';
import { shareSheet } from './shareSheet';

const mockFiles = new Map();

jest.mock('react-native', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache' } },
  Directory: jest.fn((parent, name) => ({
    uri: `${parent.uri}/${name}`,
    exists: mockFiles.size > 0,
    create: jest.fn(),
    delete: () => mockFiles.clear(),
  })),
  File: jest.fn((parent, name) => {
    const uri = `${parent.uri}/${name}`;
    return { uri, create: jest.fn(), write: (content) => mockFiles.set(uri, content) };
  }),
}));

beforeEach(() => mockFiles.clear());

it('shares a CSV file that holds the content', async () => {
  await shareSheet.shareCsvFile('links.csv', 'a,b');

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect({ content: mockFiles.get(uri), mimeType }).toEqual({
    content: 'a,b',
    mimeType: 'text/csv',
  });
});

it('keeps only the latest export', async () => {
  await shareSheet.shareCsvFile('first.csv', 'a');
  await shareSheet.shareCsvFile('second.csv', 'b');

  expect([...mockFiles.keys()]).toEqual(['file:///cache/exports/second.csv']);
});

it('deletes the latest export on request', async () => {
  await shareSheet.shareCsvFile('links.csv', 'a');
  shareSheet.deleteCsvFile();

  expect(mockFiles.size).toBe(0);
});
