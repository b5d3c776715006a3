import { setStringAsync } from 'expo-clipboard';

import { showToast } from '../state/toast';

/** Copies `text`, and says whether that worked. `name` says what the text is, in Thai. */
export async function copyText({ name, text }) {
  const isCopied = await setStringAsync(text);
  showToast(isCopied ? `คัดลอก${name}แล้ว` : `คัดลอก${name}ไม่สำเร็จ`);
}
