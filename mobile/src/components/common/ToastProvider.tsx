import { SECOND_MS } from '@nabura/domain/time';
import { createContext, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { toFailure } from '../../api/failures';
import { usePlatform } from '../../context/PlatformContext';
import { useRequiredContext } from '../../context/requiredContext';
import { Toast } from './Toast';
import type { ToastProps } from './Toast';

const TOAST_DURATION_MS = 4 * SECOND_MS;

interface ToastControls {
  showToast: (message: string, variant?: ToastProps['variant']) => void;
  /** Shows the translated reason for any thrown value. */
  showError: (error: unknown) => void;
  hideToast: () => void;
}

const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation('errors');
  const { clock, crashReporter } = usePlatform();
  const [toast, setToast] = useState<ToastProps | null>(null);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, variant = 'success') => setToast({ message, variant }),
      showError: error => {
        const { failureCode, status } = toFailure(error);
        if (failureCode === 'internal_error' && status === null) {
          crashReporter.recordError(error);
        }
        setToast({ message: t(failureCode), variant: 'error' });
      },
      hideToast: () => setToast(null),
    }),
    [t, crashReporter],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    return clock.startTimer(() => setToast(null), TOAST_DURATION_MS);
  }, [toast, clock]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
