import { toast } from '../../components';
import { copyText } from '../../services/sharing/pass-on';

export async function copy(text: string) {
  if (await copyText(text).catch(() => false)) toast('Copied');
  else toast('That could not be copied. Select the text instead.', { tone: 'urgent' });
}
