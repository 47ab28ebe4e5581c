import type { LegalDocumentName } from '@nabura/domain/legal/document';
import { hasCompletedProfile } from '@nabura/domain/users';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { CodeEntryScreen } from '../screens/onboarding/CodeEntryScreen';
import { LegalDocumentScreen } from '../screens/onboarding/LegalDocumentScreen';
import { LocationPermissionScreen } from '../screens/onboarding/LocationPermissionScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { NavigationRoot } from './NavigationRoot';
import { Stack, STACK_OPTIONS } from './stack';

export type OnboardingRoutes = {
  Welcome: undefined;
  CodeEntry: { email: string };
  ProfileSetup: undefined;
  LocationPermission: undefined;
  LegalDocument: { document: LegalDocumentName };
};

export function SignInNavigator() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}

export function SetupNavigator() {
  const user = useCurrentUser();

  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {hasCompletedProfile(user) ? (
          <Stack.Screen name="LocationPermission" component={LocationPermissionScreen} />
        ) : (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
