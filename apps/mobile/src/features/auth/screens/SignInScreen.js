import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Like any private route, it shows sign-in first. All that remains afterwards is to go back. */
export function SignInScreen({ navigation }) {
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
}
