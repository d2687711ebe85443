import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { AppLock } from '../screens/lock/AppLock';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { RestoringScreen } from '../screens/sync/RestoringScreen';
import { createQueryClient } from '../store/queryClient';
import { useApp } from '../store/useApp';
import { SessionContext, useSession, useSettings } from '../store/useSession';
import { useWatched } from '../store/useWatched';
import { Flow, Stack } from './Flow';
import { MainFlow } from './MainFlow';
import { SignInFlow } from './SignInFlow';

function SignedIn(): ReactElement {
  const isRestoring = useWatched(useSession().isRestoring);
  const { onboarded } = useSettings();
  if (onboarded && !isRestoring) return <MainFlow />;
  return (
    <Flow>
      {isRestoring ? (
        <Stack.Screen name="Restoring" component={RestoringScreen} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Flow>
  );
}

/** Nothing that one account cached is left for the next. */
export function Root(): ReactElement {
  const { session } = useWatched(useApp().signInState);
  const queryClient = useMemo(() => createQueryClient(session), [session]);
  return (
    <QueryClientProvider client={queryClient}>
      {session ? (
        <SessionContext value={session}>
          <AppLock>
            <SignedIn />
          </AppLock>
        </SessionContext>
      ) : (
        <SignInFlow />
      )}
    </QueryClientProvider>
  );
}
