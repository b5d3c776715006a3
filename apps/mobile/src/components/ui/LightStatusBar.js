import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** For a screen whose top is dark. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
