import { readFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../platform/documents';

const LOCAL_FILE_NAME = 'document';

/** Offers every file type, because file providers do not agree on a media type for GeoJSON. */
async function pickFile(): Promise<DocumentPickerResponse | null> {
  try {
    const [file] = await pick();
    return file;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  pickDocument: async () => {
    const file = await pickFile();
    if (!file) {
      return null;
    }

    // A cloud provider can report no size, and its file is not on the device until it is copied.
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: LOCAL_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying the picked document failed: ${copy.copyError}`);
    }

    const { size } = await stat(copy.localUri);
    return {
      fileName: file.name ?? LOCAL_FILE_NAME,
      byteCount: size,
      readText: () => readFile(copy.localUri, 'utf8'),
    };
  },
};
