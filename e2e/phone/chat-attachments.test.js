import { screen, waitFor } from '@testing-library/react-native';

import { createChat, listMessages } from '../support/chat';
import { pressButton } from './support/actions';
import { server } from './support/app';
import { listStoredTexts, openThread, sendText } from './support/chat';
import { createPickedFile, createPickedImage, device, setOnline } from './support/device';

const PRICE_LIST = createPickedFile({
  content: '%PDF-1.4',
  name: 'ราคาทำสี.pdf',
  mimeType: 'application/pdf',
});

async function attachFile(file, source = 'เลือกไฟล์') {
  device.pickedFile = file;
  await pressButton('แนบรูปหรือไฟล์');
  await pressButton(source);
}

function stallUpload(files) {
  jest
    .spyOn(files, 'uploadFile')
    .mockImplementationOnce(({ onProgress }) => new Promise(() => onProgress(0.4)));
}

test('a photo from the camera opens full screen', async () => {
  await openThread(await createChat(server));
  await attachFile(createPickedImage(), 'ถ่ายรูป');

  await pressButton('ดูรูปภาพ');

  expect(await screen.findByRole('button', { name: 'แชร์หรือบันทึกรูป' })).toBeOnTheScreen();
});

test('a file opens under its Thai name', async () => {
  const { files } = await openThread(await createChat(server));
  await attachFile(PRICE_LIST);

  await pressButton('ราคาทำสี.pdf');

  await waitFor(() =>
    expect(files.openFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'ราคาทำสี.pdf' }),
    ),
  );
});

test('a file over 20 MB shows the limit, and offers no retry', async () => {
  await openThread(await createChat(server));

  await attachFile({ ...PRICE_LIST, size: 20 * 1024 * 1024 + 1 });

  expect(await screen.findByText('ไฟล์ต้องมีขนาดไม่เกิน 20 MB')).toBeOnTheScreen();
  expect(screen.queryByText('ส่งอีกครั้ง')).not.toBeOnTheScreen();
});

test('a slow upload shows its progress while a later text is sent', async () => {
  const chat = await createChat(server);
  stallUpload((await openThread(chat)).files);
  await attachFile(PRICE_LIST);

  await sendText('ไฟล์กำลังไป');

  await waitFor(async () => expect(await listStoredTexts(chat)).toEqual(['ไฟล์กำลังไป']));
  expect(screen.getByText('กำลังส่ง 40%')).toBeOnTheScreen();
});

test('cancelling a stalled upload starts the next one', async () => {
  const chat = await createChat(server);
  stallUpload((await openThread(chat)).files);
  await attachFile(PRICE_LIST);

  await pressButton('ยกเลิก');
  await attachFile(createPickedImage(), 'เลือกจากคลังรูป');

  await screen.findByText('ส่งแล้ว');
  expect(await listMessages(chat.owner, chat.thread)).toMatchObject([
    { file: { mime: 'image/jpeg' } },
  ]);
});

test('a failed upload keeps the file for a retry', async () => {
  const chat = await createChat(server);
  const { files } = await openThread(chat);
  jest.spyOn(files, 'uploadFile').mockRejectedValueOnce(new Error('connection reset'));
  await attachFile(PRICE_LIST);

  await pressButton('ส่งอีกครั้ง');

  await screen.findByText('ส่งแล้ว');
  expect(await listMessages(chat.owner, chat.thread)).toMatchObject([
    { file: { fileName: 'ราคาทำสี.pdf' } },
  ]);
});

test('attachments are disabled offline, with the reason', async () => {
  await openThread(await createChat(server));

  setOnline(false);

  expect(await screen.findByText('แนบรูปและไฟล์ได้เมื่อมีอินเทอร์เน็ต')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'แนบรูปหรือไฟล์' })).toBeDisabled();
});
