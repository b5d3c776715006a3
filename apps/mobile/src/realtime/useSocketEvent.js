import { useEffect, useEffectEvent } from 'react';

import { subscribeToEvent } from './socket';

export function useSocketEvent(event, listener) {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToEvent(event, (payload) => handleEvent(payload)), [event]);
}
