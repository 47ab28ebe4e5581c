import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'Sign-in',
    login: null,
    run: async ({ t, capture, failRequests, fillField, stubResponse, tapControl }) => {
      await capture('Welcome');

      await failRequests('/auth/code', 'service_unavailable');
      await fillField(t('onboarding:welcome.email'), 'robin@example.org');
      await tapControl(t('onboarding:welcome.sendCode'));
      await capture('Welcome, server unreachable');

      await stubResponse('/auth/code', {});
      await tapControl(t('actions.tryAgain'));
      await capture('Code entry');

      await fillField(t('onboarding:code.label'), '123456');
      await capture('Code entry, wrong code');
    },
  },
  {
    name: 'Profile setup',
    login: 'newUser',
    deviceState: { locationPermission: 'undecided' },
    run: async ({ t, capture, fillField, tapControl }) => {
      await capture('Profile setup');

      await tapControl(t('actions.continue'));
      await capture('Profile setup, incomplete');

      await fillField(t('onboarding:profile.name'), 'Robin');
      await tapControl(t('onboarding:profile.acceptTerms'));
      await tapControl(t('actions.continue'));
      await capture('Location permission');

      await tapControl(t('common:actions.allowLocation'));
      await capture('First Feed');
    },
  },
  {
    name: 'Language',
    login: null,
    run: async ({ t, capture, tapControl }) => {
      await tapControl(t('language'));
      await capture('Welcome, language');
    },
  },
  {
    name: 'Legal documents',
    login: 'resident',
    run: async ({ capture, openLink }) => {
      await openLink('nabura://legal/privacy');
      await capture('Privacy statement');

      await openLink('nabura://legal/rules');
      await capture('Community rules');
    },
  },
];
