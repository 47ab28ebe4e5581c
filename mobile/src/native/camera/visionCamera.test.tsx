import { render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import { useQrCodeOutput as useAndroidQrCodeOutput } from './useQrCodeOutput.android';
import { camera } from './visionCamera';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
// Each fake scanner output is the options object that it was created with.
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));
jest.mock('react-native-vision-camera', () => {
  const { View } = require('react-native');
  return {
    Camera: props => <View testID="camera" {...props} />,
    VisionCamera: {},
    getDefaultCameraDevice: jest.fn(async () => ({ id: 'back' })),
    isScannedCode: object => 'value' in object,
    useObjectOutput: options => options,
    usePhotoOutput: ({ containerFormat }) => ({
      capturePhotoToFile: async () => ({ filePath: `/tmp/photo.${containerFormat}` }),
    }),
  };
});

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'denied'],
  ['denied', 'blocked'],
])('maps the status %s after the prompt to %s', async (status, expectedResult) => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission = async () => {
    VisionCamera.cameraPermissionStatus = status;
  };

  expect(await camera.requestPermission()).toBe(expectedResult);
});

test('treats a restricted camera as blocked', () => {
  VisionCamera.cameraPermissionStatus = 'restricted';

  expect(camera.isPermissionBlocked()).toBe(true);
});

test('does not report the camera as unavailable while devices load', async () => {
  const onUnavailable = jest.fn();

  render(<camera.PhotoCameraView isActive onUnavailable={onUnavailable} />);
  await screen.findByTestId('camera');

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('reports a device without a back camera', async () => {
  const onUnavailable = jest.fn();
  getDefaultCameraDevice.mockResolvedValueOnce(undefined);

  render(<camera.PhotoCameraView isActive onUnavailable={onUnavailable} />);

  await waitFor(() => expect(onUnavailable).toHaveBeenCalledTimes(1));
});

test('returns a photo as the URI of a JPEG file', async () => {
  const ref = createRef();
  render(<camera.PhotoCameraView ref={ref} isActive onUnavailable={jest.fn()} />);
  await screen.findByTestId('camera');

  expect(await ref.current.takePhoto()).toBe('file:///tmp/photo.jpeg');
});

test('reports only the scanned objects that hold text on iOS', async () => {
  const onCodeScanned = jest.fn();
  render(
    <camera.CodeScannerView isActive onUnavailable={jest.fn()} onCodeScanned={onCodeScanned} />,
  );
  const [output] = (await screen.findByTestId('camera')).props.outputs;

  output.onObjectsScanned([{ type: 'face' }, { value: undefined }, { value: 'ABCD2345' }]);

  expect(onCodeScanned.mock.calls).toEqual([['ABCD2345']]);
});

test('reports the raw value of a barcode on Android', () => {
  const onCode = jest.fn();
  const { result } = renderHook(() => useAndroidQrCodeOutput(onCode));

  result.current.onBarcodeScanned([{ rawValue: 'ABCD2345' }]);

  expect(onCode).toHaveBeenCalledWith('ABCD2345');
});
