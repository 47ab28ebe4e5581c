import type { DocumentPicker, Sharing } from '../../../mobile/src/platform/documents';
import { showBanner } from '../device/banners';
import { chooseFiles } from './fileChooser';
import { downloadBlob } from './network';

function saveFile(fileName: string, content: Blob): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(content);
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);

  showBanner({ id: 'share', title: 'Shared as a download', body: fileName });
}

export const sharing: Sharing = {
  shareMessage: async message =>
    showBanner({
      id: 'share',
      title: 'Share: tap to copy',
      body: message,
      onPress: () => void navigator.clipboard.writeText(message),
    }),
  shareTextFile: async (file, text) =>
    saveFile(file.fileName, new Blob([text], { type: file.mimeType })),
  shareDownload: async (file, url, accessToken) =>
    saveFile(file.fileName, await downloadBlob(url, accessToken)),
};

export const documentPicker: DocumentPicker = {
  pickDocument: async () => {
    const [file] = await chooseFiles({});
    return file ? { fileName: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },
};
