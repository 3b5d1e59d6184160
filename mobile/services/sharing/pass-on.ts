import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';

/** Opens the phone's own messaging app with the words filled in. The user still has to send them. */
export async function composeText(phone: string, message: string): Promise<boolean> {
  await Linking.openURL(
    `sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(message)}`,
  );
  return true;
}

/** The same for the device's own mail program. */
export async function composeMail(address: string, subject: string, message: string): Promise<boolean> {
  await Linking.openURL(
    `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(message)}`,
  );
  return true;
}

/** Most desktop browsers have no share sheet. */
export const canShare = Platform.OS !== 'web' || 'share' in navigator;

/** Resolves to false where the user is known to have backed out. */
export async function shareMessage(message: string): Promise<boolean> {
  try {
    return (await Share.share({ message }))?.action !== Share.dismissedAction;
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return false;
    throw error;
  }
}

export const copyText = (text: string): Promise<boolean> => setStringAsync(text);
