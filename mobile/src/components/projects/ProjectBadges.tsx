import type { MembershipRole, Project } from '@nabura/domain/projects';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../styles/palettes';
import { spacing } from '../../styles/tokens';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';

const ROLE_APPEARANCES: Record<MembershipRole, { icon: IconName; tone: Tone }> = {
  member: { icon: 'checkmark-circle-outline', tone: 'brand' },
  surveyor: { icon: 'clipboard-outline', tone: 'event' },
  organiser: { icon: 'ribbon-outline', tone: 'brand' },
};

export function RoleBadge({ role }: { role: MembershipRole }) {
  const { t } = useTranslation('projects');
  return <Badge label={t(`roles.${role}`)} {...ROLE_APPEARANCES[role]} />;
}

export function ProjectBadges({
  status,
  role,
  isProfessional,
}: Pick<Project, 'status' | 'role' | 'isProfessional'>) {
  const { t } = useTranslation('projects');

  if (status === 'active' && !role && !isProfessional) {
    return null;
  }

  return (
    <View style={styles.badges}>
      {status === 'draft' && (
        <Badge label={t('statuses.draft')} icon="eye-off-outline" tone="warning" />
      )}
      {status === 'closed' && (
        <Badge label={t('statuses.closed')} icon="lock-closed-outline" tone="neutral" />
      )}
      {role && <RoleBadge role={role} />}
      {isProfessional && (
        <Badge label={t('professional')} icon="briefcase-outline" tone="building" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
