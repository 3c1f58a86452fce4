import type { Sharing } from '../../src/adapters/sharing';

export const sharing: Sharing = {
  copyText: text => navigator.clipboard.writeText(text),
  async shareLink({ message, url }) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(url);
      return 'copied';
    }
    await navigator.share({ text: message, url }).catch((error: DOMException) => {
      if (error.name !== 'AbortError') {
        throw error;
      }
    });
    return 'shared';
  },
};
