import { OverlayHost } from '../components/ui';
import { SignInGate } from '../features/auth/components/SignInGate';

export const renderPublicLayout = ({ children }) => <OverlayHost>{children}</OverlayHost>;

export const renderPrivateLayout = ({ children }) => (
  <OverlayHost>
    <SignInGate>{children}</SignInGate>
  </OverlayHost>
);
