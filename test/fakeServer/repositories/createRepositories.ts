import { createAddressRepository } from './addresses';
import { createBanRepository } from './bans';
import { createBlockRepository } from './blocks';
import { createChallengeRepository } from './challenges';
import { createCommentRepository } from './comments';
import { createContributionListRepository } from './contributionLists';
import { createContributionRepository } from './contributions';
import { createContributionSearchRepository } from './contributionSearch';
import { createErasureRepository } from './erasure';
import { createEventRepository } from './events';
import { createExportRepository } from './exports';
import { createFeedRepository } from './feed';
import { createFlagRepository } from './flags';
import { createHealthRepository } from './health';
import { createInboxRepository } from './inbox';
import { createInviteRepository } from './invites';
import { createJobRepository } from './jobs';
import { createLikeRepository } from './likes';
import { createMapRepository } from './map';
import { createMembershipRepository } from './memberships';
import { createNotificationRepository } from './notifications';
import { createOneTimeCodeRepository } from './oneTimeCodes';
import { createOverviewRepository } from './overview';
import { createPatternRepository } from './patterns';
import { createPeopleRepository } from './people';
import { createPersonalDataRepository } from './personalData';
import { createPhotoRepository } from './photos';
import { createProjectRepository } from './projects';
import { createQuestionnaireRepository } from './questionnaires';
import { createReminderRepository } from './reminders';
import { createResponseRepository } from './responses';
import { createRsvpRepository } from './rsvps';
import { createSessionRepository } from './sessions';
import { createSupportMessageRepository } from './supportMessages';
import { createTraceRepository } from './traces';
import { createUserRepository } from './users';

export function createRepositories(tables) {
  return {
    addresses: createAddressRepository(tables),
    bans: createBanRepository(tables),
    blocks: createBlockRepository(tables),
    challenges: createChallengeRepository(tables),
    comments: createCommentRepository(tables),
    contributionLists: createContributionListRepository(tables),
    contributions: createContributionRepository(tables),
    contributionSearch: createContributionSearchRepository(tables),
    erasure: createErasureRepository(tables),
    events: createEventRepository(tables),
    exports: createExportRepository(tables),
    feed: createFeedRepository(tables),
    flags: createFlagRepository(tables),
    health: createHealthRepository(tables),
    inbox: createInboxRepository(tables),
    invites: createInviteRepository(tables),
    jobs: createJobRepository(tables),
    likes: createLikeRepository(tables),
    map: createMapRepository(tables),
    memberships: createMembershipRepository(tables),
    notifications: createNotificationRepository(tables),
    oneTimeCodes: createOneTimeCodeRepository(tables),
    overview: createOverviewRepository(tables),
    patterns: createPatternRepository(tables),
    people: createPeopleRepository(tables),
    personalData: createPersonalDataRepository(tables),
    photos: createPhotoRepository(tables),
    projects: createProjectRepository(tables),
    questionnaires: createQuestionnaireRepository(tables),
    reminders: createReminderRepository(tables),
    responses: createResponseRepository(tables),
    rsvps: createRsvpRepository(tables),
    sessions: createSessionRepository(tables),
    supportMessages: createSupportMessageRepository(tables),
    traces: createTraceRepository(tables),
    users: createUserRepository(tables),
  };
}
