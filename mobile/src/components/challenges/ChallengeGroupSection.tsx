import type { Challenge } from '@nabura/domain/challenges';
import { useTranslation } from 'react-i18next';

import { useChallengeTexts } from '../../hooks/challenges/useChallengeTexts';
import { FigureRow } from '../common/FigureRow';
import { Section } from '../common/Section';
import { SurfaceCard } from '../common/SurfaceCard';

export function ChallengeGroupSection({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation('challenges');
  const { formatValue } = useChallengeTexts(challenge);

  const counts = [
    ['participants', challenge.participantCount],
    [challenge.metric, challenge.groupProgressValue],
    ['completed', challenge.completedCount],
  ] as const;
  const figures = counts.map(([name, count]) => ({
    value: formatValue(count),
    label: t(`group.${name}`, { count }),
  }));

  return (
    <Section title={t('group.title')}>
      <SurfaceCard>
        <FigureRow figures={figures} />
      </SurfaceCard>
    </Section>
  );
}
