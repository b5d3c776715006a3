import { useState } from 'react';

import { Screen } from '../../../components/ui';
import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';

export function EmailSignInScreen({ navigation }) {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen title="เข้าสู่ระบบด้วยอีเมล">
      {isCodeSent ? (
        <CodeForm
          email={email}
          onEmailChange={() => setIsCodeSent(false)}
          onSignedIn={() => navigation.goBack()}
        />
      ) : (
        <EmailForm defaultEmail={email} onCodeSent={handleCodeSent} />
      )}
    </Screen>
  );
}
