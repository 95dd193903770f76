import Share from 'react-native-share';

/**
 * React Native's own Share cannot send a file on Android. This library can, from the internal cache. Its `success` is
 * usually false for a file that was sent, so it is no answer to anything.
 */
export async function openShareSheet(url: string, type: string): Promise<void> {
  await Share.open({ url, type, failOnCancel: false });
}
