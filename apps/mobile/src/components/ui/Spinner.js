import { ActivityIndicator } from 'react-native';

import { colors } from '../../theme';

export function Spinner({ color = 'primary', ...props }) {
  return <ActivityIndicator aria-label="กำลังโหลด" color={colors[color]} {...props} />;
}
