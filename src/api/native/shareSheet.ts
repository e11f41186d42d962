import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../services';

/**
 * Each export deletes the previous one. It cannot delete its own file, because on Android the
 * receiving app can still be reading it after the share sheet has closed.
 */
function createEmptyExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return directory;
}

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsvFile(fileName, content) {
    const file = new File(createEmptyExportDirectory(), fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
