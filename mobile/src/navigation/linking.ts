import type { LinkingOptions } from '@react-navigation/native';

import type { LinkQueue } from '../offline/linkQueue';
import { ACCOUNT_PATHS } from './accountRoutes';
import { ACTIVITY_PATHS } from './activityRoutes';
import { CONTRIBUTION_PATHS } from './contributionRoutes';
import { PROJECT_PATHS } from './projectRoutes';
import { QUESTIONNAIRE_PATHS } from './questionnaireRoutes';
import type { StackRoutes } from './routeTypes';
import { TRACE_PATHS } from './traceRoutes';

export function createLinking(linkHost: string, linkQueue: LinkQueue): LinkingOptions<StackRoutes> {
  return {
    prefixes: ['nabura://', `https://${linkHost}`],
    getInitialURL: linkQueue.getPendingUrl,
    subscribe: linkQueue.consumeLinks,
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Feed: 'feed',
            Map: 'map',
            Projects: 'projects',
            Traces: 'traces',
            Profile: 'me',
          },
        },
        LegalDocument: 'legal/:document(privacy|rules)',
        ...ACCOUNT_PATHS,
        ...ACTIVITY_PATHS,
        ...CONTRIBUTION_PATHS,
        ...PROJECT_PATHS,
        ...QUESTIONNAIRE_PATHS,
        ...TRACE_PATHS,
      },
    },
  };
}
