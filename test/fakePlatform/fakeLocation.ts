import { LocationError } from '../../mobile/src/platform/location';
import { PROJECT_CENTER } from '../factories/projects';
import { createFakePermission } from './fakePermission';

export function createFakeLocation(clock) {
  const permission = createFakePermission();

  function createSample() {
    return { accuracyM: 5, timestampMs: clock.getTimeMs(), ...location.position };
  }

  const location = {
    permission,
    /** Null means that the device has no fix. */
    position: PROJECT_CENTER,
    activeWatch: null,

    requestPermission: permission.request,
    hasPermission: permission.isGranted,

    async getCurrentSample() {
      if (!location.position) {
        throw new LocationError('timeout');
      }
      return createSample();
    },

    startWatch(watch) {
      if (location.activeWatch) {
        throw new Error('startWatch was called while another watch is active');
      }

      location.activeWatch = watch;
      void Promise.resolve().then(() => {
        if (location.position && location.activeWatch === watch) {
          watch.onSample(createSample());
        }
      });
      return () => {
        location.activeWatch = null;
      };
    },

    /** `position` may also set `accuracyM` and `timestampMs`. */
    emitSample(position) {
      location.position = position;
      location.activeWatch?.onSample(createSample());
    },

    emitError: code => location.activeWatch?.onError(new LocationError(code)),
  };
  return location;
}
