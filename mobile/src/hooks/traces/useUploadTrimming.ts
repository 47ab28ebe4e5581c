import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import { queueUploadTrimming } from '../../store/traces/privacyZoneActions';

/** Queues a zone's backlog again, in case the app ended before it was queued or it was refused. */
export function useUploadTrimming(): void {
  const { crashReporter, lifecycle, network } = usePlatform();
  const account = useAccount();

  useEffect(() => {
    function queueBacklog() {
      queueUploadTrimming(account).catch(crashReporter.recordError);
    }

    queueBacklog();
    const subscriptions = [lifecycle.subscribe(queueBacklog), network.subscribe(queueBacklog)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [account, crashReporter, lifecycle, network]);
}
