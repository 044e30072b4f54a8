import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Opens the system's share sheet. A cancelled share resolves too. */
export interface Sharing {
  /** `uri` comes from the file store. The receiver sees the file's own name. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export const deviceSharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
