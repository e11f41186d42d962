import { createSampleHistory } from '../../../dev/samples/sampleAnalyses';
import { buildCsvFile } from './buildCsvFile';
import { formatAnalysesCsv } from './formatAnalysesCsv';

const items = createSampleHistory(250);
const source = { items, readAnalyses: (analyses) => analyses };

it('builds the text of formatAnalysesCsv across pages', async () => {
  expect(await buildCsvFile(source)).toEqual({ content: formatAnalysesCsv(items), rowCount: 250 });
});

it('reports the progress before each page', async () => {
  const onProgress = jest.fn();
  await buildCsvFile(source, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.4, 0.8]);
});

it('rejects if the signal aborts', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(buildCsvFile(source, options)).rejects.toMatchObject({ code: 'cancelled' });
});
