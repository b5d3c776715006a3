import { Button, Notice, Sheet, Text } from '../../../../components/ui';
import { dialPhone } from '../../../../lib/externalLinks';
import { formatPhone } from '../../../../lib/phone';
import { joinParts } from '../../../../lib/text';
import { describeEntry } from '../entryText';

/** Confirms that the store changed `booking`, and prompts the operator to phone its customer. */
export function ChangeConfirmation({ title, booking, onClose }) {
  const { customerId, customerPhone } = booking;

  function handleCallPress() {
    dialPhone(customerPhone);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Notice tone="success">{joinParts(describeEntry(booking), booking.staffName)}</Notice>
      {customerPhone ? (
        <>
          <Text>
            {customerId ? 'ลูกค้าอาจยังไม่เห็นในแอป กรุณาโทรแจ้งด้วย' : 'ลูกค้าไม่ได้ใช้แอป กรุณาโทรแจ้งด้วย'}
          </Text>
          <Button
            icon="phone-outline"
            label={`โทร ${formatPhone(customerPhone)}`}
            onPress={handleCallPress}
          />
          <Button variant="text" label="ไม่ต้องโทร" onPress={onClose} />
        </>
      ) : (
        <Button label="เรียบร้อย" onPress={onClose} />
      )}
    </Sheet>
  );
}
