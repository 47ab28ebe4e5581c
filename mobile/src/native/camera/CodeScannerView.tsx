import type { CodeScannerViewProps } from '../../platform/camera';
import { BackCameraView } from './BackCameraView';
import { useQrCodeOutput } from './useQrCodeOutput';

export function CodeScannerView({ onCodeScanned, ...cameraProps }: CodeScannerViewProps) {
  const output = useQrCodeOutput(text => {
    // A code with binary content has no text.
    if (text) {
      onCodeScanned(text);
    }
  });

  return <BackCameraView {...cameraProps} output={output} />;
}
