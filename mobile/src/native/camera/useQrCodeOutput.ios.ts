import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

/** The hook compares this by identity. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrCodeOutput(onCode: (text: string | undefined) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => objects.filter(isScannedCode).forEach(code => onCode(code.value)),
  });
}
