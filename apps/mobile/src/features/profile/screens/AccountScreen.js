import {
  Avatar,
  Button,
  ListCard,
  ListRow,
  Screen,
  ScrollBody,
  TabHeader,
  Text,
} from '../../../components/ui';
import { formatPhone } from '../../../lib/phone';
import { useUser } from '../../../state/session';
import { sizes } from '../../../theme';
import { GuestTab } from '../../auth/components/GuestTab';
import { LinkRow } from '../components/LinkRow';
import { OperatorSection } from '../components/OperatorSection';
import { SignOutButton } from '../components/SignOutButton';

const TITLE = 'บัญชี';

const informationLinks = (
  <ListCard>
    <LinkRow icon="shield-lock-outline" title="นโยบายความเป็นส่วนตัว" routeName="PrivacyNotice" />
    <LinkRow icon="information-outline" title="เกี่ยวกับตามนัด" routeName="About" />
  </ListCard>
);

export function AccountScreen({ navigation }) {
  const user = useUser();
  if (!user?.isProfileComplete) {
    return (
      <GuestTab title={TITLE} icon="account-outline" message="เข้าสู่ระบบเพื่อจองคิวหรือเปิดร้าน">
        {informationLinks}
      </GuestTab>
    );
  }
  return (
    <Screen header={<TabHeader title={TITLE} />}>
      <ScrollBody>
        <ListCard>
          <ListRow
            title={user.name}
            subtitle={formatPhone(user.phone)}
            leading={<Avatar name={user.name} tone="solid" size={sizes.header} />}
            trailing={
              <Text variant="label" color="primary">
                แก้ไข
              </Text>
            }
            hasChevron={false}
            onPress={() => navigation.navigate('EditProfile')}
          >
            <Text variant="caption">{user.email ?? 'เข้าสู่ระบบด้วย LINE'}</Text>
          </ListRow>
        </ListCard>
        <ListCard>
          <LinkRow icon="heart-outline" title="ร้านโปรด" routeName="Favourites" />
          <LinkRow icon="bell-outline" title="ตั้งค่าการแจ้งเตือน" routeName="NotificationSettings" />
        </ListCard>
        <OperatorSection />
        {informationLinks}
        <SignOutButton />
        <Button
          variant="dangerText"
          label="ลบบัญชี"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScrollBody>
    </Screen>
  );
}
