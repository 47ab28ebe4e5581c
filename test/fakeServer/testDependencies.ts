import { parseConfig } from '../../server/src/config';

export const TEST_START_TIME = '2027-01-11T09:00:00.000Z';

export const TEST_ENVIRONMENT = {
  DATABASE_URL: 'postgres://unused',
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'Nabura <hello@nabura.example>',
  SUPPORT_EMAIL: 'support@nabura.example',
  JWT_SECRET: 'a-secret-that-only-the-tests-use',
  MEDIA_DIRECTORY: 'unused',
  PUBLIC_URL: 'https://nabura.example',
  PORT: '0',
  LOG_LEVEL: 'error',
};

export const DISABLED_RATE_LIMITERS = {
  countCodeRequest: async () => {},
  refundCodeRequest: async () => {},
  countWrite: async () => {},
};

export function createTestConfig(environment = {}) {
  return parseConfig({ ...TEST_ENVIRONMENT, ...environment });
}

/** Returns a clock that moves only when the test moves it. */
export function createTestClock() {
  let timeMs = Date.parse(TEST_START_TIME);

  return {
    getTimeMs: () => timeMs,
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}

export function createCapturingMailer(mails) {
  return { sendMail: async mail => void mails.push(mail) };
}
