import { canParticipateInProject } from '@nabura/domain/permissions';
import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { IconRow } from '../common/IconRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function PeopleTools({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'invites']);
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { id: projectId, memberCount } = project;

  return (
    <Section title={t('tools.people')}>
      <RowGroup>
        <IconRow
          icon="people-outline"
          title={t('members.title')}
          subtitle={t('memberCount', { count: memberCount, value: formatNumber(memberCount) })}
          onPress={() => navigation.navigate('MemberList', { projectId })}
        />
        {canParticipateInProject(project) && (
          <IconRow
            icon="person-add-outline"
            title={t('invites:title')}
            onPress={() => navigation.navigate('Invite', { projectId })}
          />
        )}
        <IconRow
          icon="qr-code-outline"
          title={t('invites:projectLink.title')}
          subtitle={t('invites:projectLink.summary')}
          onPress={() => navigation.navigate('ProjectLink', { projectId })}
        />
      </RowGroup>
    </Section>
  );
}
