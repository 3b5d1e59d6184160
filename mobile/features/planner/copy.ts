import { setStringAsync } from 'expo-clipboard';
import { toast } from '../../components';

export async function copy(text: string) {
  if (await setStringAsync(text).catch(() => false)) toast('Copied');
  else toast('That could not be copied. Select the text instead.', { tone: 'urgent' });
}
