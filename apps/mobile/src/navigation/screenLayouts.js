import { Suspense } from 'react';

import { OverlayHost, Spinner, Stack } from '../components/ui';
import { SignInGate } from '../features/auth/components/SignInGate';

const loadingFallback = (
  <Stack grow justify="center">
    <Spinner size="large" />
  </Stack>
);

export const renderPublicLayout = ({ children }) => <OverlayHost>{children}</OverlayHost>;

export const renderPrivateLayout = ({ children }) => (
  <OverlayHost>
    <SignInGate>
      <Suspense fallback={loadingFallback}>{children}</Suspense>
    </SignInGate>
  </OverlayHost>
);
