import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from '../services';

export const sharing: Sharing = {
  async shareText(text) {
    return (await setStringAsync(text)) ? 'copied' : 'dismissed';
  },
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([bytes.slice()], { type: mimeType })
    );
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'downloaded';
  },
  linkBase: () => `${location.origin}/`,
};
