import { useRef, useState } from 'react';

import { useToast } from '../components/common/ToastProvider';

/** Wraps the action of a button: ignores a second press while it runs, and shows its error. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [runAction: (...args: Args) => void, isRunning: boolean] {
  const { showError } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  function runAction(...args: Args) {
    if (isRunningRef.current) {
      return;
    }

    isRunningRef.current = true;
    setIsRunning(true);
    void action(...args)
      .catch(showError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
