import { createSampleAnalysis } from '../../../dev/samples/sampleAnalyses';
import { createHistoryEntry, filterEntries } from './historyEntry';

const entry = createHistoryEntry(
  createSampleAnalysis(
    ['https://short.example/Ab1', 'https://xn--bcher-kva.example/wiki/%E6%9D%B1%E4%BA%AC'],
    {
      title: 'Crème brûlée in Łódź, İstanbul and the Hauptstraße',
    },
  ),
);

function searchEntries(query) {
  return filterEntries([entry], { query, isFavouritesOnly: false });
}

describe('filterEntries', () => {
  it.each([
    ['the title in another case', 'CRÈME'],
    ['the title without accents', 'creme brulee'],
    ['letters that do not decompose', 'lodz hauptstrasse'],
    ['a dotted capital I', 'istanbul'],
    ['words in any order, with extra spaces', '  brulee  creme '],
    ['the input URL', 'short.example/ab1'],
    ['the final URL as stored', 'xn--bcher-kva.example/wiki/%E6'],
    ['the decoded path', '東京'],
    ['the Unicode host', 'bücher'],
  ])('matches %s', (_case, query) => {
    expect(searchEntries(query)).toEqual([entry]);
  });

  it.each(['creme caramel', '.*'])('does not match %j', (query) => {
    expect(searchEntries(query)).toEqual([]);
  });
});
