import type PgBoss from 'pg-boss';

import type { Database } from '../database/database';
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

export function createRepositories(database: Database, jobQueue: PgBoss) {
  return {
    addresses: createAddressRepository(database),
    bans: createBanRepository(database),
    blocks: createBlockRepository(database),
    challenges: createChallengeRepository(database),
    comments: createCommentRepository(database),
    contributionLists: createContributionListRepository(database),
    contributions: createContributionRepository(database),
    contributionSearch: createContributionSearchRepository(database),
    erasure: createErasureRepository(database),
    events: createEventRepository(database),
    exports: createExportRepository(database),
    feed: createFeedRepository(database),
    flags: createFlagRepository(database),
    health: createHealthRepository(database),
    inbox: createInboxRepository(database),
    invites: createInviteRepository(database),
    jobs: createJobRepository(database, jobQueue),
    likes: createLikeRepository(database),
    map: createMapRepository(database),
    memberships: createMembershipRepository(database),
    notifications: createNotificationRepository(database),
    oneTimeCodes: createOneTimeCodeRepository(database),
    overview: createOverviewRepository(database),
    patterns: createPatternRepository(database),
    people: createPeopleRepository(database),
    personalData: createPersonalDataRepository(database),
    photos: createPhotoRepository(database),
    projects: createProjectRepository(database),
    questionnaires: createQuestionnaireRepository(database),
    reminders: createReminderRepository(database),
    responses: createResponseRepository(database),
    rsvps: createRsvpRepository(database),
    sessions: createSessionRepository(database),
    supportMessages: createSupportMessageRepository(database),
    traces: createTraceRepository(database),
    users: createUserRepository(database),
  };
}

export type Repositories = ReturnType<typeof createRepositories>;
