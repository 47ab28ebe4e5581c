import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'Patterns',
    login: 'resident',
    run: async ({ t, capture, openLink, tapControl }) => {
      await openLink('nabura://patterns');
      await capture('Patterns');
      await tapControl(t('traces:patterns.views.feeling'));
      await capture('Patterns, how it felt');
      await tapControl(t('traces:patterns.views.heat'));
      await tapControl(t('traces:modes.walk'));
      await capture('Patterns, walking');
    },
  },
  {
    name: 'Pattern states and export',
    login: 'organiser',
    run: async ({ t, capture, failRequests, holdRequests, openLink, stubResponse, tapControl }) => {
      await holdRequests('/patterns');
      await openLink('nabura://patterns');
      await capture('Patterns, loading');
      await stubResponse('/patterns', { type: 'FeatureCollection', features: [] });
      await tapControl(t('traces:modes.walk'));
      await capture('Patterns, too few people');
      await failRequests('/patterns');
      await tapControl(t('traces:modes.cycle'));
      await capture('Patterns, error');
      await tapControl(t('traces:patterns.export'));
      await capture('Pattern export');
    },
  },
];
