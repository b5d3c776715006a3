import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PhotoListField } from './PhotoListField';
import { StoreCover } from '../../../../components/StoreCover';
import { SelectField, TextField } from '../../../../components/form';
import { Avatar, Card, Gradient } from '../../../../components/ui';
import { CATEGORIES } from '../../../../lib/categories';
import { radii, sizes } from '../../../../theme';

const CATEGORY_OPTIONS = Object.entries(CATEGORIES).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

function CoverPreview({ control }) {
  const [category, photos] = useWatch({ control, name: ['category', 'photos'] });
  return category ? (
    <StoreCover store={{ category, coverUrl: photos[0]?.url }} style={styles.cover} />
  ) : (
    <Gradient style={styles.cover}>
      <Avatar isSquare icon="storefront-outline" tone="action" size={sizes.header} />
    </Gradient>
  );
}

export function StoreFields({ control }) {
  return (
    <>
      <Card gap="lg">
        <CoverPreview control={control} />
        <TextField control={control} name="name" label="ชื่อร้าน" placeholder="ชื่อที่ลูกค้ารู้จัก" />
        <SelectField
          control={control}
          name="category"
          label="ประเภทร้าน"
          options={CATEGORY_OPTIONS}
        />
        <TextField
          multiline
          control={control}
          name="description"
          label="แนะนำร้าน (ไม่บังคับ)"
          placeholder="เช่น จุดเด่นของร้าน ที่จอดรถ วิธีเดินทาง"
          style={styles.description}
        />
      </Card>
      <PhotoListField control={control} label="รูปร้าน (ไม่บังคับ)" firstPhotoLabel="รูปปก" />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', aspectRatio: 3, borderRadius: radii.md },
  description: { minHeight: 3 * sizes.control },
});
