import { AboutScreen } from './screens/AboutScreen';
import { AccountScreen } from './screens/AccountScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { PrivacyNoticeScreen } from './screens/PrivacyNoticeScreen';

export const accountTab = {
  name: 'Account',
  path: 'account',
  component: AccountScreen,
  label: 'บัญชี',
  icon: 'account-outline',
};

export const profileRoutes = [
  { name: 'EditProfile', path: 'account/edit', component: EditProfileScreen },
  { name: 'DeleteAccount', path: 'account/delete', component: DeleteAccountScreen },
  { name: 'PrivacyNotice', path: 'privacy', component: PrivacyNoticeScreen, isPublic: true },
  { name: 'About', path: 'about', component: AboutScreen, isPublic: true },
];
