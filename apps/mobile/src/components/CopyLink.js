import { setStringAsync } from 'expo-clipboard';

import { TextLink } from './ui';
import { showToast } from '../state/toast';

/** Copies `text` to the clipboard. `name` says what the text is, in Thai. */
export function CopyLink({ name, text }) {
  async function copyText() {
    const isCopied = await setStringAsync(text);
    showToast(isCopied ? `คัดลอก${name}แล้ว` : `คัดลอก${name}ไม่สำเร็จ`);
  }

  return (
    <TextLink icon="content-copy" label="คัดลอก" aria-label={`คัดลอก${name}`} onPress={copyText} />
  );
}
