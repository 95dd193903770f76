import { Share } from 'react-native';

/** react-native-share is not linked on iOS: see react-native.config.js. */
export async function openShareSheet(url: string): Promise<void> {
  await Share.share({ url });
}
