export interface SharedFile {
  fileName: string;
  mimeType: string;
}

/** The system share sheet. Each function also resolves when the user cancels. */
export interface Sharing {
  shareMessage: (message: string) => Promise<void>;
  shareTextFile: (file: SharedFile, text: string) => Promise<void>;
  /** Streams the response to a temporary file, and rejects unless its status is 200. */
  shareDownload: (file: SharedFile, url: string, accessToken: string) => Promise<void>;
}

export interface PickedDocument {
  fileName: string;
  byteCount: number;
  /** Decodes the file as UTF-8. Check `byteCount` first. */
  readText: () => Promise<string>;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}
