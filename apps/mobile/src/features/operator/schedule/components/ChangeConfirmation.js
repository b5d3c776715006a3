import { Button, Notice, Sheet, Text } from '../../../../components/ui';
import { formatDateTime } from '../../../../lib/dates';
import { dialPhone } from '../../../../lib/externalLinks';
import { formatPhone } from '../../../../lib/phone';
import { formatCustomerName, joinParts } from '../../../../lib/text';

/** Confirms that the store changed `booking`, and prompts the operator to phone its customer. */
export function ChangeConfirmation({ title, booking, onClose }) {
  const { customerId, customerName, customerPhone, serviceName, staffName, start } = booking;

  function handleCallPress() {
    dialPhone(customerPhone);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Notice tone="success" title={joinParts(formatCustomerName(customerName), serviceName)}>
        {joinParts(formatDateTime(start), staffName)}
      </Notice>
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
