import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '~/shared/services';

export const systemSharing: Sharing = {
  shareText: (message) => Share.share({ message }),

  async shareJsonFile(fileName, json) {
    // The file stays in the cache, because on Android the receiving app reads it after this returns.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickTextFile(maxBytes) {
    // No type filter, because chat apps save a received JSON file with a generic type.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return { status: 'cancelled' };

    const cachedCopy = new File(asset.uri);
    try {
      return cachedCopy.size > maxBytes
        ? { status: 'too_large' }
        : { status: 'picked', text: await cachedCopy.text() };
    } finally {
      cachedCopy.delete();
    }
  },
};
