import { challengeSchema, challengeSummarySchema } from '@nabura/domain/challenges';
import { commentSchema } from '@nabura/domain/comments';
import { contributionSchema, contributionSummarySchema } from '@nabura/domain/contributions';
import { errorBodySchema } from '@nabura/domain/errors';
import { eventSchema, eventSummarySchema } from '@nabura/domain/events';
import { inviteSchema } from '@nabura/domain/invites';
import { memberSchema } from '@nabura/domain/members';
import { projectAccessSchema, projectSchema } from '@nabura/domain/projects';
import { questionnaireSchema } from '@nabura/domain/questionnaires';
import { questionSchema } from '@nabura/domain/questions';
import { submittedResponseSchema } from '@nabura/domain/responses';
import { traceSchema, tripAnswerSchema } from '@nabura/domain/traces';
import { personSchema, userSchema } from '@nabura/domain/users';
import { zoneSchema } from '@nabura/domain/zones';

/** The schemas that the document defines once and refers to by name. */
export const SCHEMAS_BY_NAME = {
  Challenge: challengeSchema,
  ChallengeSummary: challengeSummarySchema,
  Comment: commentSchema,
  Contribution: contributionSchema,
  ContributionSummary: contributionSummarySchema,
  ErrorBody: errorBodySchema,
  Event: eventSchema,
  EventSummary: eventSummarySchema,
  Invite: inviteSchema,
  Member: memberSchema,
  Person: personSchema,
  Project: projectSchema,
  ProjectAccess: projectAccessSchema,
  Question: questionSchema,
  Questionnaire: questionnaireSchema,
  SubmittedResponse: submittedResponseSchema,
  Trace: traceSchema,
  TripAnswer: tripAnswerSchema,
  User: userSchema,
  Zone: zoneSchema,
};
