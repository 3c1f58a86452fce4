import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import { type Documents, validateDocumentSize } from '../documents';

// Each copy gets its own directory. The provider's name could contain a path separator.
const LOCAL_FILE_NAME = 'document';

async function openPicker(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: [types.allFiles] });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documents: Documents = {
  async pickDocument({ maximumBytes }) {
    const document = await openPicker();
    if (!document) {
      return null;
    }
    validateDocumentSize(document.size, maximumBytes);
    // Access to the picked URI can end before the upload or its retry.
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: LOCAL_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`Copying ${document.uri} failed: ${copy.copyError}`);
    }
    // Android fails a multipart request whose file has no type.
    const file = { uri: copy.localUri, name: LOCAL_FILE_NAME, type: 'application/octet-stream' };
    return { name: document.name ?? '', file };
  },
};
