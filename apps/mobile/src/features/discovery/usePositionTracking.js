import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getCurrentPosition } from '../../lib/location';
import { setPosition, useOriginStore } from '../../state/origin';

/** Refreshes the device's position, unless the user has chosen an area. Returns the failure. */
export function usePositionTracking() {
  const hasChosenArea = useOriginStore((state) => state.area !== null);
  const { mutate: locateDevice, error } = useMutation({
    mutationFn: getCurrentPosition,
    onSuccess: setPosition,
    onError: () => setPosition(null),
  });
  useEffect(() => {
    if (!hasChosenArea) {
      locateDevice();
    }
  }, [hasChosenArea, locateDevice]);
  return error;
}
