import { useState } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AddPhotoTile, PhotoTile, UploadTile } from './PhotoTiles';
import { Field } from '../../../../components/form';
import { AttachSheet } from '../../../../components/media/AttachSheet';
import { Photo } from '../../../../components/media/Photo';
import { useUploadMutation } from '../../../../components/media/useUploadMutation';
import { Button, Card, ErrorNotice, Grid, Sheet } from '../../../../components/ui';
import { colors, radii } from '../../../../theme';

const MAX_PHOTO_COUNT = 12;
const MIN_TILE_WIDTH = 96;

/**
 * Edits the form's `photos`. A picked file stays in `pendingFile` until it has been uploaded, which
 * blocks submitting and allows a retry. `firstPhotoLabel` names the role of the first photo.
 */
export function PhotoListField({ control, label, firstPhotoLabel }) {
  const { fields: photos, append, move, remove } = useFieldArray({ control, name: 'photos' });
  const {
    field: { value: pendingFile, onChange: setPendingFile },
    fieldState: { error },
  } = useController({ control, name: 'pendingFile' });
  const upload = useUploadMutation('photo');
  const [isPicking, setIsPicking] = useState(false);
  const [openIndex, setOpenIndex] = useState(null);

  function handleUploadSuccess(photo) {
    append(photo, { shouldFocus: false });
    setPendingFile(null);
  }

  function uploadFile(file) {
    setPendingFile(file);
    upload.mutate(file, { onSuccess: handleUploadSuccess });
  }

  function handleMoveFirstPress() {
    move(openIndex, 0);
    setOpenIndex(null);
  }

  function handleRemovePress() {
    remove(openIndex);
    setOpenIndex(null);
  }

  return (
    <Card>
      <Field label={label} hint={`${photos.length} จาก ${MAX_PHOTO_COUNT} รูป`} error={error}>
        <Grid minColumnWidth={MIN_TILE_WIDTH}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.key}
              photo={photo}
              label={`แก้ไขรูปที่ ${index + 1}`}
              badge={index === 0 && firstPhotoLabel}
              onPress={() => setOpenIndex(index)}
            />
          ))}
          {pendingFile && <UploadTile file={pendingFile} upload={upload} />}
          {!pendingFile && photos.length < MAX_PHOTO_COUNT && (
            <AddPhotoTile onPress={() => setIsPicking(true)} />
          )}
        </Grid>
      </Field>
      {pendingFile && !upload.isPending && (
        <>
          <ErrorNotice error={upload.error} />
          <Button
            variant="outline"
            icon="refresh"
            label="ส่งรูปอีกครั้ง"
            onPress={() => uploadFile(pendingFile)}
          />
          <Button variant="dangerText" label="ยกเลิกรูปนี้" onPress={() => setPendingFile(null)} />
        </>
      )}
      {isPicking && (
        <AttachSheet title="เพิ่มรูป" onPick={uploadFile} onClose={() => setIsPicking(false)} />
      )}
      {openIndex !== null && (
        <Sheet title={`รูปที่ ${openIndex + 1}`} onClose={() => setOpenIndex(null)}>
          <Photo url={photos[openIndex].url} style={styles.preview} />
          {openIndex > 0 && (
            <Button label={`ใช้เป็น${firstPhotoLabel}`} onPress={handleMoveFirstPress} />
          )}
          <Button
            variant="dangerOutline"
            icon="trash-can-outline"
            label="ลบรูปนี้"
            onPress={handleRemovePress}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 4 / 3, borderRadius: radii.lg, backgroundColor: colors.surfaceMuted },
});
