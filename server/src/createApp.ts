import express from 'express';
import type { Express } from 'express';

import type { Dependencies } from './dependencies';
import { requireAuthentication } from './middleware/authentication';
import { setDefaultHeaders } from './middleware/defaultHeaders';
import { handleErrors, rejectUnknownRoute } from './middleware/errorHandler';
import { parseJsonBody } from './middleware/jsonBody';
import { logRequests } from './middleware/requestLog';
import { guardWrites } from './middleware/writeGuard';
import { registerAddressRoutes } from './routes/addresses';
import { registerAuthRoutes } from './routes/auth';
import { registerBlockRoutes } from './routes/blocks';
import { registerChallengeRoutes } from './routes/challenges';
import { registerCommentRoutes } from './routes/comments';
import { registerContributionListRoutes } from './routes/contributionLists';
import { registerContributionRoutes } from './routes/contributions';
import { registerDeletionPageRoutes } from './routes/deletionPages';
import { registerEventRoutes } from './routes/events';
import { registerExportRoutes } from './routes/exports';
import { registerFeedRoutes } from './routes/feed';
import { registerFlagRoutes } from './routes/flags';
import { registerHealthRoutes } from './routes/health';
import { registerInviteRoutes } from './routes/invites';
import { registerLegalPageRoutes } from './routes/legalPages';
import { registerLikeRoutes } from './routes/likes';
import { registerMapRoutes } from './routes/map';
import { registerMeRoutes } from './routes/me';
import { registerMediaRoutes } from './routes/media';
import { registerMemberRoutes } from './routes/members';
import { registerNotificationRoutes } from './routes/notifications';
import { registerOverviewRoutes } from './routes/overview';
import { registerPageAssetRoutes } from './routes/pageAssets';
import { registerPatternRoutes } from './routes/patterns';
import { registerPeopleRoutes } from './routes/people';
import { registerProjectPageRoutes } from './routes/projectPages';
import { registerProjectRoutes } from './routes/projects';
import { registerQuestionnaireRoutes } from './routes/questionnaires';
import { registerResponseRoutes } from './routes/responses';
import { registerSupportMessageRoutes } from './routes/supportMessages';
import { registerTraceRoutes } from './routes/traces';
import { registerWellKnownRoutes } from './routes/wellKnown';

/**
 * Returns the HTTP API. All routes share one router, because a request waits one turn of the event
 * loop for every nested router that it passes without a match.
 */
export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.use(logRequests(dependencies.logger), setDefaultHeaders);

  registerHealthRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerWellKnownRoutes(app, dependencies);
  registerProjectPageRoutes(app, dependencies);
  registerLegalPageRoutes(app, dependencies);
  registerDeletionPageRoutes(app, dependencies);
  registerPageAssetRoutes(app);

  // Every route below needs a bearer token.
  app.use(requireAuthentication(dependencies), guardWrites(dependencies), parseJsonBody);

  registerFeedRoutes(app, dependencies);
  registerMapRoutes(app, dependencies);
  registerContributionListRoutes(app, dependencies);
  registerContributionRoutes(app, dependencies);
  registerCommentRoutes(app, dependencies);
  registerLikeRoutes(app, dependencies);
  registerMediaRoutes(app, dependencies);
  registerAddressRoutes(app, dependencies);
  registerFlagRoutes(app, dependencies);
  registerOverviewRoutes(app, dependencies);
  registerMeRoutes(app, dependencies);
  registerBlockRoutes(app, dependencies);
  registerSupportMessageRoutes(app, dependencies);
  registerProjectRoutes(app, dependencies);
  registerMemberRoutes(app, dependencies);
  registerInviteRoutes(app, dependencies);
  registerPeopleRoutes(app, dependencies);
  registerEventRoutes(app, dependencies);
  registerChallengeRoutes(app, dependencies);
  registerNotificationRoutes(app, dependencies);
  registerTraceRoutes(app, dependencies);
  registerPatternRoutes(app, dependencies);
  registerQuestionnaireRoutes(app, dependencies);
  registerResponseRoutes(app, dependencies);
  registerExportRoutes(app, dependencies);

  app.use(rejectUnknownRoute, handleErrors(dependencies.logger));
  return app;
}
