import type { UploadFile } from './photos';

export interface PickedDocument {
  /** Empty if the provider gives no name. */
  name: string;
  file: UploadFile;
}

export interface Documents {
  /**
   * Opens the system's file picker for a file of any type, because providers label GPX files
   * inconsistently. Resolves null when the user cancels.
   */
  pickDocument(options: { maximumBytes: number }): Promise<PickedDocument | null>;
}

export class DocumentTooLargeError extends Error {}

/** A provider may not know the size. The server then enforces the limit. */
export function validateDocumentSize(size: number | null, maximumBytes: number): void {
  if (size !== null && size > maximumBytes) {
    throw new DocumentTooLargeError(`Document size ${size} exceeds maximumBytes ${maximumBytes}`);
  }
}
