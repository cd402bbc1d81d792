import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileSharer } from '@/services/deviceFileSharer';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HOUR_MS = 3_600_000;

function writePrintFile(content) {
  const file = new File(Paths.cache, 'Print', 'output.pdf');
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  Paths.cache.list().forEach((entry) => entry.delete());
  printToFileAsync.mockImplementation(async ({ html }) => ({ uri: writePrintFile(html).uri }));
});

test('shares a CSV as UTF-8 with its byte order mark', async () => {
  await createDeviceFileSharer().shareCsv('draws.csv', '\uFEFFé');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/draws\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
  expect([...getSharedFile().bytesSync()]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test('shares the printed PDF under the requested name', async () => {
  await createDeviceFileSharer().sharePdf('report.pdf', 'content');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/report\.pdf$/), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
  expect(getSharedFile().textSync()).toBe('content');
});

test('prints with half-inch margins and without the system font scale', async () => {
  await createDeviceFileSharer().sharePdf('report.pdf', 'content');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: 'content',
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

test('rejects without sharing when printing fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(createDeviceFileSharer().sharePdf('report.pdf', '')).rejects.toThrow('ENOSPC');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a second export of the same name leaves the first file intact', async () => {
  const fileSharer = createDeviceFileSharer();
  await fileSharer.shareCsv('draws.csv', 'first');
  const firstFile = getSharedFile();

  jest.advanceTimersByTime(1000);
  await fileSharer.shareCsv('draws.csv', 'second');

  expect([firstFile.textSync(), getSharedFile().textSync()]).toEqual(['first', 'second']);
});

test.each([
  [23, true],
  [24, false],
  [-24, false],
])(
  'after a launch %i hours from an export, its file exists: %s',
  async (hourCount, expectedExists) => {
    await createDeviceFileSharer().shareCsv('draws.csv', 'content');
    jest.setSystemTime(Date.now() + hourCount * HOUR_MS);

    createDeviceFileSharer();

    expect(getSharedFile().exists).toBe(expectedExists);
  },
);

test('a launch deletes the file of an interrupted print', () => {
  const file = writePrintFile('content');

  createDeviceFileSharer();

  expect(file.exists).toBe(false);
});

test('a failed cleanup stops neither the launch nor an export', async () => {
  writePrintFile('content');
  const listSpy = jest.spyOn(Directory.prototype, 'list').mockImplementationOnce(() => {
    throw new Error('EACCES');
  });

  await createDeviceFileSharer().shareCsv('draws.csv', 'content');

  expect(listSpy).toHaveBeenCalledTimes(1);
  expect(getSharedFile().textSync()).toBe('content');
});
