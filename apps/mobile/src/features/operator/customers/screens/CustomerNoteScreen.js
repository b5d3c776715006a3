import { z } from 'zod';

import { useSaveCustomerNoteMutation } from '../../../../api/customers';
import { FormBody, TextField, useSubmitAndGoBack, useZodForm } from '../../../../components/form';
import { Card } from '../../../../components/ui';
import { createTextSchema } from '../../../../lib/validation';
import { CustomerIdentity } from '../components/CustomerIdentity';
import { CustomerScreen } from '../components/CustomerScreen';

const schema = z.object({ note: createTextSchema(1000) });

function NoteForm({ storeId, customer }) {
  const form = useZodForm(schema, { note: customer.note });
  const mutation = useSaveCustomerNoteMutation(storeId, customer.customerId);
  const submitForm = useSubmitAndGoBack(mutation, 'บันทึกโน้ตแล้ว');
  return (
    <FormBody form={form} mutation={mutation} onSubmit={submitForm}>
      <Card>
        <CustomerIdentity customer={customer} />
      </Card>
      <Card>
        <TextField
          multiline
          control={form.control}
          name="note"
          label="โน้ตเกี่ยวกับลูกค้า"
          placeholder="เช่น แพ้น้ำหอม ชอบนัดช่วงเช้า"
          hint="เห็นเฉพาะทีมงานของร้าน ลูกค้าจะไม่เห็น"
        />
      </Card>
    </FormBody>
  );
}

export const CustomerNoteScreen = () => <CustomerScreen title="โน้ตของร้าน" Content={NoteForm} />;
