import { ACCOUNT_OPERATIONS } from './accountOperations';
import { ACTIVITY_OPERATIONS } from './activityOperations';
import { CONTRIBUTION_OPERATIONS } from './contributionOperations';
import { DISCOVERY_OPERATIONS } from './discoveryOperations';
import { PROJECT_OPERATIONS } from './projectOperations';
import { QUESTIONNAIRE_OPERATIONS } from './questionnaireOperations';
import { SITE_OPERATIONS } from './siteOperations';
import { TRACE_OPERATIONS } from './traceOperations';

export const OPERATIONS_BY_TAG = {
  Account: ACCOUNT_OPERATIONS,
  Projects: PROJECT_OPERATIONS,
  Discovery: DISCOVERY_OPERATIONS,
  Contributions: CONTRIBUTION_OPERATIONS,
  Activities: ACTIVITY_OPERATIONS,
  Questionnaires: QUESTIONNAIRE_OPERATIONS,
  Traces: TRACE_OPERATIONS,
  Site: SITE_OPERATIONS,
};
