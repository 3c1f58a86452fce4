import { type Documents, validateDocumentSize } from '../../src/adapters/documents';
import { chooseFiles } from './chooseFiles';

export const documents: Documents = {
  async pickDocument({ maximumBytes }) {
    const [file] = await chooseFiles({});
    if (!file) {
      return null;
    }
    validateDocumentSize(file.size, maximumBytes);
    return { name: file.name, file };
  },
};
