import { Divider as PaperDivider } from 'react-native-paper';

export function Divider(props) {
  return <PaperDivider bold {...props} />;
}
