import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../services';
import { removeCachedCopies } from './cached-copies';

export const sharing: Sharing = {
  // expo-sharing takes only files, so text goes through React Native's sheet.
  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
    return 'shared';
  },
  removeCopies: removeCachedCopies,
  linkBase: () => 'earnstile://',
};
