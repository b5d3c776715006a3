import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one id for the life of the component, so that the server applies a retry only once. */
export function useRequestId() {
  const [requestId] = useState(randomUUID);
  return requestId;
}
