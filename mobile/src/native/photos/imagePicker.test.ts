import { launchImageLibrary } from 'react-native-image-picker';

import { photoPicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

beforeEach(() => launchImageLibrary.mockReset().mockResolvedValue({ didCancel: true }));

test('resolves with no photos when the user cancels', async () => {
  expect(await photoPicker.pickPhotos(5)).toEqual([]);
});

test('does not open the picker when no photo may be added', async () => {
  await photoPicker.pickPhotos(0);

  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('truncates a selection that exceeds the limit', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect(await photoPicker.pickPhotos(2)).toEqual(['a', 'b']);
});

test('omits the option that requests gallery access', async () => {
  await photoPicker.pickPhotos(1);

  expect(launchImageLibrary.mock.lastCall[0]).not.toHaveProperty('includeExtra');
});

test('rejects when the library resolves with an error', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported type' });

  await expect(photoPicker.pickPhotos(1)).rejects.toThrow('Unsupported type');
});
