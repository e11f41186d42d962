import NativeClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { Clipboard } from '../services';

export const clipboard: Clipboard = {
  async getText() {
    const text = await NativeClipboard.getString();
    // The Android module converts the absent text of a copied image or file to the string "null".
    return Platform.OS === 'android' && text === 'null' ? '' : text;
  },

  setText: (text) => NativeClipboard.setString(text),
};
