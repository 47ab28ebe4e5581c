import { useSyncExternalStore } from 'react';
import { Provider } from 'react-redux';

import { AccountContext } from '../context/AccountContext';
import { useSession } from '../context/SessionContext';
import { useConsentEffects } from '../hooks/useConsentEffects';
import { useAppSelector } from '../store/store';
import { SetupNavigator, SignInNavigator } from './onboardingNavigators';
import { SignedInNavigator } from './SignedInNavigator';

function AccountNavigator() {
  const isOnboarding = useAppSelector(state => state.session.isOnboarding);
  return isOnboarding ? <SetupNavigator /> : <SignedInNavigator />;
}

export function RootNavigator() {
  const session = useSession();
  const account = useSyncExternalStore(session.subscribeToAccount, session.getAccount);
  useConsentEffects();

  if (!account) {
    return <SignInNavigator />;
  }
  return (
    <AccountContext value={account}>
      <Provider store={account.store}>
        <AccountNavigator />
      </Provider>
    </AccountContext>
  );
}
