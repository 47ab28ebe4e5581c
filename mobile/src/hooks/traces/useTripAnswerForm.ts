import { tripAnswerSchema } from '@nabura/domain/traces';
import type { TripAnswer } from '@nabura/domain/traces';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import { findRecording, storeRecording } from '../../store/traces/recordingStorage';
import type { Recording } from '../../store/traces/recordingStorage';
import { useSchemaResolver } from '../useSchemaResolver';

/** Stores each change with the recording, so that the answers survive the app being killed. */
export function useTripAnswerForm(recording: Recording) {
  const { t } = useTranslation('traces');
  const { crashReporter } = usePlatform();
  const { storage } = useAccount();

  const { control, handleSubmit, subscribe } = useForm<TripAnswer>({
    resolver: useSchemaResolver(tripAnswerSchema, {
      purpose: t('questions.purposeRequired'),
      feeling: t('questions.feelingRequired'),
    }),
    defaultValues: recording.draftAnswer,
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (findRecording(storage)?.id === recording.id) {
            const draftAnswer = { ...values };
            storeRecording(storage, { ...recording, draftAnswer }).catch(crashReporter.recordError);
          }
        },
      }),
    [subscribe, storage, recording, crashReporter],
  );

  return { control, handleSubmit };
}
