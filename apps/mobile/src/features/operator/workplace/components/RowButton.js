import { StyleSheet } from 'react-native';

import { Button } from '../../../../components/ui';

/** A button that shares the width of a wrapping `Row`. */
export function RowButton(props) {
  return <Button isCompact variant="outline" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
