import type { z } from 'zod';

export interface RuleViolation {
  /** Identifies the rule, so that the app can choose a translated message. */
  rule: string;
  /** The message that the API returns. */
  description: string;
}

/**
 * Returns the options for `refine`. They set no `error`, because a message on the schema takes
 * precedence over the error map that translates it in the app.
 */
export function describeRule(rule: string, description: string, path?: PropertyKey[]) {
  return { params: { rule, description }, path };
}

/** Returns the rule behind `issue`, or undefined when the issue comes from a built-in check. */
export function getRuleViolation(issue: z.core.$ZodRawIssue): RuleViolation | undefined {
  return issue.code === 'custom' ? (issue.params as RuleViolation | undefined) : undefined;
}
