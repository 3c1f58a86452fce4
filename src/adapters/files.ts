export interface ExportedFile {
  /** What the recipient sees. Build it with `createFileName`. */
  fileName: string;
  mimeType: string;
  content: string;
}

/** UTF-8 files in the app's private storage. A `key` is a file name without a directory. */
export interface Files {
  writeText(key: string, content: string): Promise<void>;
  /** Rejects when `key` does not exist. */
  readText(key: string): Promise<string>;
  /** Resolves when `key` does not exist. */
  deleteFile(key: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  exportFile(file: ExportedFile): Promise<void>;
}

const MAXIMUM_NAME_LENGTH = 80;

/** Keeps letters of any script, and replaces what a file system or a file URL would interpret. */
export function createFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}_-]+/gu) ?? ['Koleya'];
  return `${[...words.join(' ')].slice(0, MAXIMUM_NAME_LENGTH).join('').trim()}.${extension}`;
}
