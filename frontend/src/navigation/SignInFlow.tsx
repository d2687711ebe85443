import type { ReactElement } from 'react';
import { LegalScreen } from '../screens/about/LegalScreen';
import { EmailSignInScreen } from '../screens/signIn/EmailSignInScreen';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import { Flow, Stack } from './Flow';

export function SignInFlow(): ReactElement {
  return (
    <Flow>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Flow>
  );
}
