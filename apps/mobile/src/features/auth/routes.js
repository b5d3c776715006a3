import { EmailSignInScreen } from './screens/EmailSignInScreen';
import { SignInScreen } from './screens/SignInScreen';

export const authRoutes = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen },
  { name: 'EmailSignIn', path: 'sign-in/email', component: EmailSignInScreen, isPublic: true },
];
