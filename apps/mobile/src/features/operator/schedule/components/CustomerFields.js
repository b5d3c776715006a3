import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useCustomerQuery, useCustomersQuery } from '../../../../api/customers';
import { Field, PhoneField, TextField } from '../../../../components/form';
import { Avatar, ListRow, QuerySection, RowGroup, Text, TextLink } from '../../../../components/ui';
import { formatPhone } from '../../../../lib/phone';
import { formatCustomerName, joinParts } from '../../../../lib/text';
import { useDebouncedValue } from '../../../../lib/useDebouncedValue';
import { colors, radii, spacing } from '../../../../theme';
import { useWorkplace } from '../../workplace/useWorkplace';

const MAX_MATCH_COUNT = 4;
const MIN_NAME_QUERY_LENGTH = 2;
// A shorter text is only a carrier prefix, such as "081-2", which many customers share.
const MIN_PHONE_QUERY_LENGTH = 6;

function CustomerOption({ customer: { name, phone, noShowCount }, ...props }) {
  return (
    <ListRow
      title={formatCustomerName(name)}
      subtitle={joinParts(formatPhone(phone), noShowCount > 0 && `ไม่มาตามนัด ${noShowCount} ครั้ง`)}
      leading={<Avatar name={name} />}
      hasChevron={false}
      {...props}
    />
  );
}

function CustomerMatches({ text, onSelect }) {
  const query = useCustomersQuery(useWorkplace().storeId, useDebouncedValue(text));
  const matches = query.data?.slice(0, MAX_MATCH_COUNT) ?? [];
  return (
    matches.length > 0 && (
      <View style={styles.matches}>
        <RowGroup>
          {matches.map((customer) => (
            <CustomerOption
              key={customer.customerId}
              customer={customer}
              trailing={
                <Text variant="label" color="primary">
                  เลือก
                </Text>
              }
              onPress={() => onSelect(customer.customerId)}
            />
          ))}
        </RowGroup>
      </View>
    )
  );
}

function SelectedCustomer({ customerId, onClear }) {
  const query = useCustomerQuery(useWorkplace().storeId, customerId);
  return (
    <Field label="ลูกค้า">
      <QuerySection query={query}>
        {(customer) => (
          <CustomerOption
            customer={customer}
            trailing={<TextLink label="เปลี่ยน" onPress={onClear} />}
          />
        )}
      </QuerySection>
    </Field>
  );
}

/** What is typed searches the store's customers, and is a guest unless one of them is selected. */
export function CustomerFields({ form: { control, setValue, resetField } }) {
  const [customerId, guestName, guestPhone] = useWatch({
    control,
    name: ['customerId', 'guestName', 'guestPhone'],
  });

  function selectCustomer(id) {
    resetField('guestName');
    resetField('guestPhone');
    setValue('customerId', id, { shouldDirty: true });
  }

  if (customerId) {
    return <SelectedCustomer customerId={customerId} onClear={() => selectCustomer(null)} />;
  }
  return (
    <>
      <TextField
        control={control}
        name="guestName"
        label="ชื่อลูกค้า"
        placeholder="ค้นหาลูกค้าเดิม หรือพิมพ์ชื่อใหม่"
        autoComplete="off"
        autoCorrect={false}
      />
      {guestName.trim().length >= MIN_NAME_QUERY_LENGTH && (
        <CustomerMatches text={guestName} onSelect={selectCustomer} />
      )}
      <PhoneField control={control} name="guestPhone" label="เบอร์โทร (ไม่บังคับ)" autoComplete="off" />
      {guestPhone.length >= MIN_PHONE_QUERY_LENGTH && (
        <CustomerMatches text={guestPhone} onSelect={selectCustomer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  matches: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
});
