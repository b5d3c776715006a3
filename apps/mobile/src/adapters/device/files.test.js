import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REPORT = { url: 'http://127.0.0.1/report', fileName: 'report.csv', mime: 'text/csv' };

test('a failed download is a network error', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('connection reset'));

  await expect(files.openFile(REPORT)).rejects.toMatchObject({ code: 'network_unavailable' });
});

test('clearCache deletes a downloaded file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => file.write('1'));
  await files.openFile(REPORT);
  const [uri] = shareAsync.mock.lastCall;

  await files.clearCache();

  expect(new File(uri).exists).toBe(false);
});
