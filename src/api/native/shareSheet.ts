import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../services';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteCsvFile(): void {
  const directory = getExportDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsvFile(fileName, content) {
    // An export deletes the previous file and not its own, because on Android the receiving app can
    // still be reading it after the share sheet has closed.
    deleteCsvFile();
    const directory = getExportDirectory();
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  deleteCsvFile,
};
