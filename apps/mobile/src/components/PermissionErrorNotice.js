import { ErrorNotice } from './ui';
import { useAdapters } from '../adapters/context';

const PERMISSION_ERROR_CODES = ['camera_denied', 'photos_denied', 'location_denied'];

/** An `ErrorNotice` that leads to the system's settings if `error` is a denied permission. */
export function PermissionErrorNotice({ error }) {
  const { openSettings } = useAdapters();
  const canOpenSettings = openSettings && PERMISSION_ERROR_CODES.includes(error?.code);
  return (
    <ErrorNotice
      error={error}
      action={canOpenSettings && { label: 'เปิดการตั้งค่า', onPress: openSettings }}
    />
  );
}
