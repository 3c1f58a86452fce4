import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  async copyText(text) {
    Clipboard.setString(text);
  },
  async shareLink({ message, url }) {
    await Share.open({ message, url, failOnCancel: false });
    return 'shared';
  },
};
