import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/native/fakes/reactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [{ uri: 'content://drive/1', name: 'zone.geojson', size: null }]),
}));

test('measures and reads a document whose provider reports no size', async () => {
  const localUri = `file://${CachesDirectoryPath}/document`;
  await writeFile(localUri, 'Köln', 'utf8');
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }]);

  const document = await documentPicker.pickDocument();

  expect(document).toMatchObject({ fileName: 'zone.geojson', byteCount: 5 });
  expect(await document.readText()).toBe('Köln');
});

test('resolves with null when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickDocument()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('rejects when the document cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(documentPicker.pickDocument()).rejects.toThrow('No space left');
});
