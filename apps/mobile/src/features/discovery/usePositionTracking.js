import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getCurrentPosition } from '../../lib/location';
import { setPosition, useOriginStore } from '../../state/origin';

const POSITION_MAX_AGE_MS = 60_000;

/**
 * Reads the device's position on mount and on each return to the foreground, unless the user has
 * chosen an area. Returns the error of the last attempt.
 */
export function usePositionTracking() {
  const { position, area } = useOriginStore();
  const isEnabled = area === null;
  const {
    mutate: locateDevice,
    submittedAt,
    error,
  } = useMutation({
    mutationFn: getCurrentPosition,
    onSuccess: setPosition,
    onError: () => setPosition(null),
  });

  // On Android a permission dialog also ends with a return to the foreground, so repeating a
  // denied or a recent request would loop.
  const handleFocusChange = useEffectEvent((isInForeground) => {
    const isStale = position !== null && Date.now() - submittedAt > POSITION_MAX_AGE_MS;
    if (isEnabled && isInForeground && isStale) {
      locateDevice();
    }
  });

  useEffect(() => {
    if (isEnabled) {
      locateDevice();
    }
  }, [isEnabled, locateDevice]);
  useEffect(() => focusManager.subscribe((isFocused) => handleFocusChange(isFocused)), []);
  return error;
}
