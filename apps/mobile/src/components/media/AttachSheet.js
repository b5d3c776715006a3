import { useMutation } from '@tanstack/react-query';

import { pickFile, pickPhoto, takePhoto } from '../../lib/filePickers';
import { PermissionErrorNotice } from '../PermissionErrorNotice';
import { Avatar, ListRow, RowGroup, Sheet } from '../ui';

const SOURCES = [
  { title: 'ถ่ายรูป', icon: 'camera-outline', openPicker: takePhoto },
  { title: 'เลือกจากคลังรูป', icon: 'image-multiple-outline', openPicker: pickPhoto },
  { title: 'เลือกไฟล์', icon: 'folder-outline', openPicker: pickFile },
];

/** Calls `onPick` with a `LocalFile` from the camera, the gallery or files, and closes. */
export function AttachSheet({ title, acceptsAnyType = false, onPick, onClose }) {
  const picking = useMutation({
    mutationFn: (source) => source.openPicker({ acceptsAnyType }),
    onSuccess: (file) => {
      if (file) {
        onPick(file);
        onClose();
      }
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <PermissionErrorNotice error={picking.error} />
      <RowGroup>
        {SOURCES.map((source) => (
          <ListRow
            key={source.title}
            title={source.title}
            leading={<Avatar icon={source.icon} />}
            onPress={() => picking.mutate(source)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
