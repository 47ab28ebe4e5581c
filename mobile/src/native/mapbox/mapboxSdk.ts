import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import type { KeyValueStore } from '../../platform/storage';
import type { Subscribe } from '../../platform/subscriptions';
import { createObservableValue } from '../observableValue';

const APPLIED_TELEMETRY_KEY = 'appliedTelemetry';

interface MapboxSdk {
  /** Sets the token and then telemetry, once. A map may mount when `isReady` returns true. */
  initializeSdk: () => void;
  isReady: () => boolean;
  subscribeToReady: Subscribe<boolean>;
  setTelemetryEnabled: (isEnabled: boolean) => void;
}

/** Calls Mapbox only after `initializeSdk`: setting telemetry creates a hidden map on Android. */
export function createMapboxSdk(accessToken: string, store: KeyValueStore): MapboxSdk {
  const ready = createObservableValue(false);
  let initialization: Promise<void> | undefined;
  let isTelemetryEnabled = false;
  let isOptInApplied = false;

  /** Applies an opt-in once, so that it does not undo a later opt-out in Mapbox's own dialog. */
  function applyTelemetry(): void {
    if (isTelemetryEnabled && isOptInApplied) {
      return;
    }

    setTelemetryEnabled(isTelemetryEnabled);
    isOptInApplied = isTelemetryEnabled;
    void store.setItem(APPLIED_TELEMETRY_KEY, String(isTelemetryEnabled));
  }

  async function configureSdk(): Promise<void> {
    const storedValues = await store.getMany([APPLIED_TELEMETRY_KEY]);
    isOptInApplied = storedValues[APPLIED_TELEMETRY_KEY] === 'true';

    await setAccessToken(accessToken);
    applyTelemetry();
    ready.setValue(true);
  }

  return {
    initializeSdk: () => {
      initialization ??= configureSdk();
    },
    isReady: ready.getValue,
    subscribeToReady: ready.subscribe,
    setTelemetryEnabled: isEnabled => {
      isTelemetryEnabled = isEnabled;
      if (ready.getValue()) {
        applyTelemetry();
      }
    },
  };
}
