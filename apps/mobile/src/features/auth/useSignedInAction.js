import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useIsSignedIn } from '../../state/session';

/** Returns a function that runs `action`, after asking a guest to sign in. */
export function useSignedInAction(action) {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const pendingActionRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) {
        pendingActionRef.current?.();
      }
      pendingActionRef.current = null;
    }, [isSignedIn]),
  );

  return () => {
    if (isSignedIn) {
      action();
    } else {
      pendingActionRef.current = action;
      navigation.navigate('SignIn');
    }
  };
}
