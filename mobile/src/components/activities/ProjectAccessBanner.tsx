import { canReactInProject } from '@nabura/domain/permissions';
import type { ProjectAccess } from '@nabura/domain/projects';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';

/** Says why the user cannot take part, or renders nothing when they can. */
export function ProjectAccessBanner({ access }: { access: ProjectAccess }) {
  const { t } = useTranslation('errors');
  if (canReactInProject(access)) {
    return null;
  }

  const title = t(access.isBanned ? 'user_banned' : 'project_closed');
  return <Banner tone="neutral" icon="lock-closed-outline" title={title} />;
}
