import { useNavigation } from '@react-navigation/native';

import { Icon, ListRow } from '../../../components/ui';

export function LinkRow({ icon, routeName, params, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Icon name={icon} />}
      onPress={() => navigation.navigate(routeName, params)}
      {...props}
    />
  );
}
