/** Joins the parts that are present with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

/** Adds the honorific. A null `name` is a deleted account. */
export function formatCustomerName(name) {
  if (name === null) {
    return 'ผู้ใช้ที่ลบบัญชีแล้ว';
  }
  if (name.startsWith('คุณ')) {
    return name;
  }
  return /^[ก-๙]/.test(name) ? `คุณ${name}` : `คุณ ${name}`;
}

/** Returns a short nickname whole ("ช่างฝน" gives "ฝน"), and otherwise its first letter. */
export function getInitials(name) {
  const [firstWord] = name.replace(/^(ช่าง|คุณ|หมอ|พี่|น้อง|ป้า|\S{1,4}\.)\s*(?=\S)/, '').split(' ');
  const letters = [...firstWord.replace(/[\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]/g, '')];
  return letters.length <= 3 ? firstWord : letters.find((letter) => !/[เ-ไ]/.test(letter));
}

/** "ABCD-2345" */
export const formatCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;
