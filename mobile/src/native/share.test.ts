import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { CachesDirectoryPath, downloadFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { sharing } from './share';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/native/fakes/reactNativeFs'));
// The user cancels every share.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  }),
}));

const CSV_FILE = { fileName: 'ideas.csv', mimeType: 'text/csv' };
const getSharedPath = () => fileURLToPath(Share.open.mock.lastCall[0].url);

function shareDownloadWithStatus(statusCode) {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode }) });
  return sharing.shareDownload(CSV_FILE, 'https://example.org/export', 'token');
}

test('resolves when the user cancels a message', async () => {
  await expect(sharing.shareMessage('Join us')).resolves.toBeUndefined();
});

test('shares a file that holds the text', async () => {
  await sharing.shareTextFile(CSV_FILE, 'idée');

  expect(fs.readFileSync(getSharedPath(), 'utf8')).toBe('idée');
});

test('keeps a file name with reserved characters inside the shared directory', async () => {
  await sharing.shareTextFile({ fileName: '../Fête #1 100%.ics', mimeType: 'text/calendar' }, '');

  expect(getSharedPath()).toBe(`${CachesDirectoryPath}/shared/..-Fête #1 100%.ics`);
});

test('deletes the file of the previous share', async () => {
  await sharing.shareTextFile(CSV_FILE, 'first');
  const previousPath = getSharedPath();

  await sharing.shareTextFile({ ...CSV_FILE, fileName: 'places.csv' }, 'second');

  expect(fs.existsSync(previousPath)).toBe(false);
});

test('downloads with the bearer token', async () => {
  await shareDownloadWithStatus(200);

  expect(downloadFile.mock.lastCall[0]).toMatchObject({
    headers: { Authorization: 'Bearer token' },
    toFile: getSharedPath(),
  });
});

test('rejects a download that the server refuses', async () => {
  await expect(shareDownloadWithStatus(403)).rejects.toThrow('HTTP status 403');
});
