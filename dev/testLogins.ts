/** The seeded accounts that the preview signs in with. */
export const SEEDED_LOGIN_EMAILS = {
  resident: 'resident@example.org',
  organiser: 'organiser@example.org',
  surveyor: 'surveyor@example.org',
};

export const TEST_LOGINS = ['resident', 'organiser', 'surveyor', 'newUser'] as const;
export type TestLogin = (typeof TEST_LOGINS)[number];

/** Returns an unused address for each call with `newUser`. */
export function getTestLoginEmail(login: TestLogin): string {
  return login === 'newUser'
    ? `new-${crypto.randomUUID().slice(0, 6)}@example.org`
    : SEEDED_LOGIN_EMAILS[login];
}
