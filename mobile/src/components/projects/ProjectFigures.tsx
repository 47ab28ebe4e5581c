import type { Project } from '@nabura/domain/projects';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { FigureRow } from '../common/FigureRow';

const FIGURE_NAMES = ['memberCount', 'contributionCount', 'completedCount'] as const;

export function ProjectFigures({ project }: { project: Project }) {
  const { t } = useTranslation('projects');
  const { formatNumber } = useFormatters();

  const figures = FIGURE_NAMES.map(name => ({
    value: formatNumber(project[name]),
    label: t(`figures.${name}`, { count: project[name] }),
  }));
  return <FigureRow figures={figures} />;
}
