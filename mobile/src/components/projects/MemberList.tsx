import type { Member, MemberListQuery } from '@nabura/domain/members';
import type { Project } from '@nabura/domain/projects';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useMemberMenu } from '../../hooks/projects/useMemberMenu';
import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../i18n/formatters';
import { useListMembersInfiniteQuery } from '../../store/membersApi';
import { PagedList } from '../layout/PagedList';
import { PersonCard } from '../people/PersonCard';
import { EmptyView } from '../states/EmptyView';
import { RoleBadge } from './ProjectBadges';

function MemberCard({ project, member }: { project: Project; member: Member }) {
  const { t } = useTranslation(['projects', 'common']);
  const { userId } = useAccount();
  const { formatDate } = useFormatters();
  const openMenu = useMemberMenu(project, member);

  const subtitle = joinFacts(
    member.id === userId && t('common:person.you'),
    t('members.joinedOn', { date: formatDate(member.joinedAt) }),
  );

  return (
    <PersonCard person={member} subtitle={subtitle} onOpenMenu={openMenu}>
      {member.role !== 'member' && <RoleBadge role={member.role} />}
    </PersonCard>
  );
}

export function MemberList({ project, filter }: { project: Project; filter: MemberListQuery }) {
  const { t } = useTranslation('projects');
  const query = useListMembersInfiniteQuery({ projectId: project.id, ...filter });

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <MemberCard project={project} member={item} />}
      emptyView={
        <EmptyView
          icon="people-outline"
          title={t('members.emptyTitle')}
          message={t(filter.q ? 'tryPartOfName' : 'members.emptyRoleMessage')}
        />
      }
    />
  );
}
