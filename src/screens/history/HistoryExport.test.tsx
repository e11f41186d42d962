import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { createSampleHistory } from '../../../dev/samples/sampleAnalyses';
import { swipeRowLeft } from '../../../test/historyRows';
import {
  emitEvent,
  enterText,
  goBack,
  pressButton,
  pressElement,
  renderApp,
  selectChoice,
} from '../../../test/renderApp';
import { getAnalysisKey } from '../../api/storage/analysisRepository';

async function openHistory(analyses, options = {}) {
  const app = await renderApp({ analyses, ...options });
  await pressButton('History');
  return app;
}

async function exportHistory() {
  await pressButton('More options');
  await pressElement(screen.getByText('Export CSV'));
}

function getExportedTitles(device) {
  return parse(device.state.sharedFiles[0].content, { header: true }).data.map((row) => row.Title);
}

/** Starts an export whose storage read waits for `finishRead`. */
async function startBlockedExport() {
  const { device, storage } = await openHistory(createSampleHistory(2));
  const { getMany } = storage;
  let finishRead;
  storage.getMany = (keys) => new Promise((resolve) => (finishRead = () => resolve(getMany(keys))));
  await exportHistory();
  return { device, finishRead };
}

it('exports the items beyond the loaded page, newest first', async () => {
  const analyses = createSampleHistory(120);
  const { device } = await openHistory(analyses);
  await exportHistory();
  expect(getExportedTitles(device)).toEqual(analyses.map(({ title }) => title));
});

it('names the file with the date and time', async () => {
  jest.setSystemTime(new Date(2027, 0, 4, 9, 5));
  const { device } = await openHistory(createSampleHistory(1));
  await exportHistory();
  expect(device.state.sharedFiles[0].fileName).toBe('linkloupe-history-2027-01-04-0905.csv');
});

it('exports only the matches of the search', async () => {
  const { device } = await openHistory(createSampleHistory(6));
  await enterText('Search history', 'spring sale');
  await exportHistory();
  expect(getExportedTitles(device)).toEqual(['Spring Sale 1', 'Spring Sale 6']);
});

it('exports only favourites under that filter', async () => {
  const analyses = createSampleHistory(3);
  analyses[1].isFavourite = true;
  const { device } = await openHistory(analyses);
  await selectChoice('Favourites');
  await exportHistory();
  expect(getExportedTitles(device)).toEqual([analyses[1].title]);
});

it('omits an item that awaits deletion', async () => {
  const analyses = createSampleHistory(2);
  const { device } = await openHistory(analyses);
  await swipeRowLeft(analyses[0].title);
  await exportHistory();
  expect(getExportedTitles(device)).toEqual([analyses[1].title]);
});

it('says so if nothing matches', async () => {
  await openHistory(createSampleHistory(1));
  await selectChoice('Favourites');
  await exportHistory();
  expect(screen.getByText('No links to export')).toBeOnTheScreen();
});

it('counts the unreadable records, loaded or not', async () => {
  const analyses = createSampleHistory(60);
  const { storage } = await openHistory(analyses);
  storage.items.set(getAnalysisKey(analyses[0]), '{');
  storage.items.set(getAnalysisKey(analyses[59]), '{');
  await exportHistory();
  expect(screen.getByText(/The export leaves out 2 saved links/)).toBeOnTheScreen();
});

it('reports a failure of the share sheet', async () => {
  const shareSheet = { shareCsvFile: () => Promise.reject(new Error('The disk is full.')) };
  await openHistory(createSampleHistory(1), { services: { shareSheet } });
  await exportHistory();
  expect(screen.getByText("Couldn't export the CSV file. Try again.")).toBeOnTheScreen();
});

it('shows that it is busy until the file is shared', async () => {
  const { finishRead } = await startBlockedExport();
  expect(screen.getByText('Preparing CSV…')).toBeOnTheScreen();
  await emitEvent(finishRead);
  expect(screen.queryByText('Preparing CSV…')).toBeNull();
});

it.each([
  ['Cancel', () => pressButton('Cancel export')],
  ['leaving the screen', goBack],
])('shares nothing after %s', async (_name, interruptExport) => {
  const { device, finishRead } = await startBlockedExport();
  await interruptExport();
  await emitEvent(finishRead);
  expect(device.state.sharedFiles).toEqual([]);
});
