import { useMemo } from 'react';

import { usePlatform } from '../context/PlatformContext';
import { useSession } from '../context/SessionContext';
import { useContributionEvents } from '../hooks/contributions/useContributionEvents';
import { useAccountEffects } from '../hooks/useAccountEffects';
import { useUnusedPhotoDeletion } from '../hooks/useUnusedPhotoDeletion';
import { LegalDocumentScreen } from '../screens/onboarding/LegalDocumentScreen';
import { accountScreens } from './accountRoutes';
import { activityScreens, useActivityEffects } from './activityRoutes';
import { contributionScreens } from './contributionRoutes';
import { createLinking } from './linking';
import { createLinkRouter } from './linkRouter';
import { NavigationRoot } from './NavigationRoot';
import { projectScreens } from './projectRoutes';
import { questionnaireScreens, useQuestionnaireEffects } from './questionnaireRoutes';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { traceScreens, useTraceEffects } from './traceRoutes';

/** A component of its own, so that the state of these hooks renders no screen again. */
function SignedInEffects() {
  useAccountEffects();
  useActivityEffects();
  useContributionEvents();
  useQuestionnaireEffects();
  useTraceEffects();
  useUnusedPhotoDeletion();
  return null;
}

export function SignedInNavigator() {
  const { config } = usePlatform();
  const { linkQueue } = useSession();
  const linking = useMemo(() => createLinking(config.linkHost, linkQueue), [config, linkQueue]);

  return (
    <NavigationRoot linking={linking}>
      <Stack.Navigator screenOptions={STACK_OPTIONS} UNSTABLE_router={createLinkRouter}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
        {accountScreens}
        {activityScreens}
        {contributionScreens}
        {projectScreens}
        {questionnaireScreens}
        {traceScreens}
      </Stack.Navigator>
      <SignedInEffects />
    </NavigationRoot>
  );
}
