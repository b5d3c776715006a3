import { useNavigation } from '@react-navigation/native';

import { EmptyState, Screen, ScrollBody, TabHeader } from '../../../components/ui';

/** What a tab shows before sign-in. `children` go under the sign-in prompt. */
export function GuestTab({ title, icon, message, children }) {
  const navigation = useNavigation();
  return (
    <Screen header={<TabHeader title={title} />}>
      <ScrollBody>
        <EmptyState
          icon={icon}
          title="คุณยังไม่ได้เข้าสู่ระบบ"
          message={message}
          action={{ label: 'เข้าสู่ระบบ', onPress: () => navigation.navigate('SignIn') }}
        />
        {children}
      </ScrollBody>
    </Screen>
  );
}
