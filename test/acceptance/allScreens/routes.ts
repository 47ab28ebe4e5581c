import { randomUUID } from 'node:crypto';

/** Returns the name and parameters of each route that needs no earlier step. */
export function listRouteTargets(fixture) {
  const { challengeId, contributionId, eventId, projectId, questionnaire, responseId, traceId } =
    fixture;
  const questionnaireId = questionnaire.id;
  const subject = { subjectType: 'contribution', subjectId: contributionId };

  return [
    ...['Map', 'Projects', 'Traces', 'Profile', 'Feed'].map(tabName => [
      'Tabs',
      { screen: tabName },
    ]),

    ['ContributionDetail', { contributionId }],
    ['ContributionForm'],
    ['ProjectContributions', { projectId }],
    ['OwnContributions'],
    ['DiscussionList'],
    ['Search'],

    ['ProjectDetail', { projectId }],
    ['ProjectDetail', { projectId: fixture.otherProjectId }],
    ['ProjectTools', { projectId }],
    ['CreateProject'],
    ['CreateProjectZone'],
    ['EditProject', { projectId }],
    ['EditProjectZone', { projectId }],
    ['MemberList', { projectId }],
    ['ProjectLink', { projectId }],
    ['Invite', { projectId }],
    ['InviteList', { projectId }],
    ['InviteEntry'],
    ['AcceptInvite', { code: 'AAAAAAAA' }],
    ['NearbyPeople'],
    ['PersonProfile', { userId: fixture.memberId }],

    ['EventList'],
    ['EventDetail', { eventId }],
    ['EventForm', { projectId, eventId }],
    ['AttendeeList', { eventId }],
    ['ChallengeList'],
    ['ChallengeDetail', { challengeId }],
    ['ChallengeForm', { projectId }],
    ['Notifications'],

    ['Questionnaire', { questionnaireId }],
    ['Questionnaire', { questionnaireId: fixture.surveyId }],
    ['QuestionnaireBuilder', { projectId, questionnaireId, isCopy: true }],
    ['QuestionnairePreview', { questionnaire }],
    ['ResponseForm', { questionnaireId: fixture.surveyId, responseId: randomUUID() }],
    ['ResponseDetail', { questionnaireId, responseId }],
    ['ResponseList', { questionnaireId }],
    ['Results', { questionnaireId }],

    ['TraceDetail', { traceId }],
    ['Patterns'],
    ['PrivacyZones'],
    ['PrivacyZoneForm'],

    ['ReviewForm', { contributionId }],
    ['FlagForm', subject],
    ['HideContent', subject],
    ['ProjectOverview', { projectId }],
    ['ModerationQueue', { projectId }],

    ['Preferences'],
    ['EditProfile'],
    ['NotificationPreferences'],
    ['BlockedPeople'],
    ['ContactSupport'],
    ['DeleteAccount'],
    ['About'],
    ['LegalDocument', { document: 'privacy' }],
    ['LicenseList'],
    ['LicenseDetail', { packageName: 'react' }],
  ];
}
