import { addWeeks } from 'date-fns/addWeeks';
import { startOfHour } from 'date-fns/startOfHour';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import type { BuilderControl } from '../../hooks/questionnaires/useBuilderForm';
import { useJoinedProject } from '../../hooks/useJoinedProjects';
import { Section } from '../common/Section';
import { DateTimeField } from '../forms/DateTimeField';
import { SwitchRow } from '../forms/SwitchRow';

const DEFAULT_DURATION_WEEKS = 2;

interface SettingsSectionProps {
  control: BuilderControl;
  projectId: string;
  isLocked: boolean;
}

export function SettingsSection({ control, projectId, isLocked }: SettingsSectionProps) {
  const { t } = useTranslation('questionnaires');
  const { clock } = usePlatform();
  const isProfessional = useJoinedProject(projectId)?.isProfessional;
  const { field: isSurvey } = useController({ control, name: 'isSurvey' });
  const { field: opensAt } = useController({ control, name: 'opensAt' });
  const { field: closesAt, fieldState } = useController({ control, name: 'closesAt' });

  function getDefaultClosingTime(): string {
    const startMs = Math.max(Date.parse(opensAt.value), clock.getTimeMs());
    return startOfHour(addWeeks(startMs, DEFAULT_DURATION_WEEKS)).toISOString();
  }

  return (
    <Section title={t('builder.settings')}>
      {!isLocked && (
        <DateTimeField
          label={t('builder.opensAt')}
          value={opensAt.value}
          onChange={opensAt.onChange}
        />
      )}
      <SwitchRow
        label={t('builder.hasClosingTime')}
        value={!!closesAt.value}
        onChange={hasClosingTime =>
          closesAt.onChange(hasClosingTime ? getDefaultClosingTime() : null)
        }
      />
      {!!closesAt.value && (
        <DateTimeField
          label={t('builder.closesAt')}
          value={closesAt.value}
          onChange={closesAt.onChange}
          error={fieldState.error?.message}
        />
      )}
      {!isLocked && (isProfessional || isSurvey.value) && (
        <SwitchRow
          label={t('builder.surveyMode')}
          description={t('builder.surveyModeDescription')}
          value={!!isSurvey.value}
          onChange={isSurvey.onChange}
        />
      )}
    </Section>
  );
}
