import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AttachSheet } from '../../../components/media/AttachSheet';
import { IconButton, Input, Row, Stack, Text } from '../../../components/ui';
import { formatNumber } from '../../../lib/numbers';
import { useIsOnline } from '../../../lib/useIsOnline';
import { sizes, typography } from '../../../theme';
import { useThreadDraft } from '../threads';

const MAX_TEXT_LENGTH = 2000;
const INPUT_HEIGHT = sizes.touchTarget - 2;

/** Calls `onSend` with `{ text }` or `{ localFile }`. */
export function Composer({ thread, onSend }) {
  const isOnline = useIsOnline();
  const [draft, setDraft] = useThreadDraft(thread);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = draft.trim();
  const excessLength = [...text].length - MAX_TEXT_LENGTH;
  const isTooLong = excessLength > 0;

  function handleSendPress() {
    onSend({ text });
    setDraft(undefined);
  }

  return (
    <>
      {!isOnline && (
        <Text variant="caption" align="center">
          แนบรูปและไฟล์ได้เมื่อมีอินเทอร์เน็ต
        </Text>
      )}
      {isTooLong && (
        <Text role="alert" variant="caption" color="error" align="center">
          {`ส่งได้ครั้งละ ${formatNumber(MAX_TEXT_LENGTH)} ตัวอักษร เกินมา ${formatNumber(excessLength)} ตัว`}
        </Text>
      )}
      <Row align="flex-end">
        <IconButton
          icon="plus"
          label="แนบรูปหรือไฟล์"
          tone="primary"
          disabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
        <Stack grow>
          <Input
            isPill
            multiline
            aria-label="พิมพ์ข้อความ"
            placeholder="พิมพ์ข้อความ"
            hasError={isTooLong}
            style={styles.input}
            value={draft}
            onChangeText={setDraft}
          />
        </Stack>
        <IconButton
          icon="send"
          label="ส่งข้อความ"
          tone="action"
          disabled={text === '' || isTooLong}
          onPress={handleSendPress}
        />
      </Row>
      {isSheetOpen && (
        <AttachSheet
          title="แนบรูปหรือไฟล์"
          acceptsAnyType
          onPick={(localFile) => onSend({ localFile })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: INPUT_HEIGHT,
    maxHeight: INPUT_HEIGHT + 3 * typography.body.lineHeight,
    paddingVertical: (INPUT_HEIGHT - typography.body.lineHeight) / 2,
    // A phone's input grows with its text; this makes the mini-app's do the same.
    fieldSizing: 'content',
  },
});
