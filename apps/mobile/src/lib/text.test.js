import { formatCustomerName, getInitials } from './text';

test.each([
  ['มะลิ', 'คุณมะลิ'],
  ['คุณมะลิ', 'คุณมะลิ'],
  ['Anna', 'คุณ Anna'],
  [null, 'ผู้ใช้ที่ลบบัญชีแล้ว'],
])('the customer %s is addressed as %s', (name, expectedText) => {
  expect(formatCustomerName(name)).toBe(expectedText);
});

test.each([
  ['ช่างฝน', 'ฝน'],
  ['เพ็ญพักตร์ ศิริกุล', 'พ'],
  ['ทพญ. กมลวรรณ', 'ก'],
  ['ช่าง', 'ช่าง'],
])('the avatar of %s shows %s', (name, expectedText) => {
  expect(getInitials(name)).toBe(expectedText);
});
