import { createContext, useContext, useLayoutEffect } from 'react';

/** While a field is busy, the form's buttons are disabled, so that Save cannot omit its value. */
export const FormBusyContext = createContext<{
  isBusy: boolean;
  setIsBusy?: (isBusy: boolean) => void;
}>({ isBusy: false });

export function useReportFormBusy(isBusy: boolean): void {
  const { setIsBusy } = useContext(FormBusyContext);

  useLayoutEffect(() => {
    if (!isBusy) {
      return undefined;
    }
    setIsBusy?.(true);
    return () => setIsBusy?.(false);
  }, [isBusy, setIsBusy]);
}
