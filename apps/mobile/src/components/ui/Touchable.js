import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../theme';

/** The base of everything that can be pressed. `onPress` receives no argument. */
export function Touchable({ role = 'button', onPress, children, ...props }) {
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      onPress={() => onPress()}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
