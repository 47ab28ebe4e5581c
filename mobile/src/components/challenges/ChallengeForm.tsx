import {
  CHALLENGE_MAX_TARGET,
  CHALLENGE_METRICS,
  CHALLENGE_TITLE_MAX_LENGTH,
} from '@nabura/domain/challenges';
import type { ChallengeInput } from '@nabura/domain/challenges';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useActivityForm } from '../../hooks/activities/useActivityForm';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import { useUpdateChallengeMutation } from '../../store/challengesApi';
import { challengeKind } from '../../store/outbox/activityKinds';
import { spacing } from '../../styles/tokens';
import { ActivityFormContent } from '../activities/ActivityFormContent';
import { PeriodFields } from '../activities/PeriodFields';
import { ChoiceRow } from '../forms/ChoiceRow';
import { Field } from '../forms/Field';
import { FormTextField } from '../forms/FormTextField';
import {
  challengeFormSchema,
  createEmptyChallengeValues,
  toChallengeFormValues,
} from './challengeFormValues';
import { useState } from 'react';

interface ChallengeFormProps {
  projectId: string;
  /** The published or unsent challenge to edit. */
  challenge?: ChallengeInput;
  isPublished: boolean;
}

export function ChallengeForm({ projectId, challenge, isPublished }: ChallengeFormProps) {
  const { t } = useTranslation(['challenges', 'events']);
  const { clock, random } = usePlatform();
  const [newId] = useState(random.createUuid);
  const [updateChallenge] = useUpdateChallengeMutation();

  const { form, isRestored, submitForm } = useActivityForm({
    kind: challengeKind,
    projectId,
    activityId: challenge?.id,
    isPublished,
    initialValues: challenge
      ? toChallengeFormValues(challenge)
      : createEmptyChallengeValues(newId, projectId, clock.getTimeMs()),
    resolver: useSchemaResolver(challengeFormSchema, {
      target: t('form.targetError', { limit: CHALLENGE_MAX_TARGET }),
    }),
    sendUpdate: input => updateChallenge(input).unwrap(),
    getDetailTarget: challengeId => ({ name: 'ChallengeDetail', params: { challengeId } }),
  });
  const { field: metricField } = useController({ control: form.control, name: 'metric' });

  return (
    <FormProvider {...form}>
      <ActivityFormContent isPublished={isPublished} isRestored={isRestored} onSubmit={submitForm}>
        <FormTextField
          control={form.control}
          name="title"
          label={t('events:form.title')}
          placeholder={t('form.titlePlaceholder')}
          characterLimit={CHALLENGE_TITLE_MAX_LENGTH}
        />
        <Field label={t('form.metric')}>
          <View role="radiogroup" aria-label={t('form.metric')} style={styles.metrics}>
            {CHALLENGE_METRICS.map(metric => (
              <ChoiceRow
                key={metric}
                role="radio"
                label={t(`metrics.${metric}`)}
                description={t(`rules.${metric}`)}
                isChecked={metric === metricField.value}
                onPress={() => metricField.onChange(metric)}
              />
            ))}
          </View>
        </Field>
        <FormTextField
          control={form.control}
          name="target"
          label={t('form.target')}
          annotation={t(`metrics.${metricField.value}`)}
          inputMode="numeric"
          selectTextOnFocus
        />
        <PeriodFields />
      </ActivityFormContent>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  metrics: { gap: spacing.sm },
});
