import { SECOND_MS } from '@nabura/domain/time';

import { LocationError } from '../../../mobile/src/platform/location';
import type { LocationProvider, LocationSample } from '../../../mobile/src/platform/location';
import { createStateSubscription, deviceStore } from '../device/deviceState';
import { clock } from './clock';
import { hasPermission, requestPermission } from './permissions';

const ACCURACY_M_BY_SIGNAL = { good: 8, weak: 90, approximate: 3000 };
const SAMPLE_INTERVAL_MS_BY_ACCURACY = { high: SECOND_MS, balanced: 10 * SECOND_MS };

function readSample(): LocationSample | LocationError {
  const { locationPermission, locationSignal, position } = deviceStore.getState();

  if (locationPermission !== 'granted') {
    return new LocationError('denied');
  }
  if (locationSignal === 'disabled') {
    return new LocationError('disabled');
  }
  if (locationSignal === 'searching') {
    return new LocationError('timeout');
  }
  return {
    ...position,
    accuracyM: ACCURACY_M_BY_SIGNAL[locationSignal],
    timestampMs: clock.getTimeMs(),
  };
}

export const location: LocationProvider = {
  requestPermission: () => requestPermission('locationPermission'),
  hasPermission: () => hasPermission('locationPermission'),

  getCurrentSample: async () => {
    const result = readSample();
    if (result instanceof LocationError) {
      throw result;
    }
    return result;
  },

  startWatch: ({ accuracy, onSample, onError }) => {
    function reportSample() {
      const result = readSample();
      if (!(result instanceof LocationError)) {
        onSample(result);
      } else if (result.code !== 'timeout') {
        onError(result);
      }
    }

    const firstSampleTimer = setTimeout(reportSample);
    const interval = setInterval(reportSample, SAMPLE_INTERVAL_MS_BY_ACCURACY[accuracy]);
    const unsubscribeFromPosition = createStateSubscription('position')(reportSample);
    const unsubscribeFromSignal = createStateSubscription('locationSignal')(reportSample);
    return () => {
      clearTimeout(firstSampleTimer);
      clearInterval(interval);
      unsubscribeFromPosition();
      unsubscribeFromSignal();
    };
  },
};
