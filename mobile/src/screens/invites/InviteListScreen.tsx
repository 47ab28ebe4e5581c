import { formatInviteCode } from '@nabura/domain/invites';
import type { Invite } from '@nabura/domain/invites';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/common/Avatar';
import { IconButton } from '../../components/common/IconButton';
import { ListCard } from '../../components/common/ListCard';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyView } from '../../components/states/EmptyView';
import { useRevokeInvite } from '../../hooks/invites/useRevokeInvite';
import { useFormatters } from '../../hooks/useFormatters';
import { usePersonName } from '../../hooks/usePersonName';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useListInvitesInfiniteQuery } from '../../store/invitesApi';

function InviteCard({ invite }: { invite: Invite }) {
  const { t } = useTranslation('invites');
  const { formatDate } = useFormatters();
  const creatorName = usePersonName(invite.creator);
  const [revokeInvite] = useRevokeInvite(invite.code);
  const code = formatInviteCode(invite.code);

  return (
    <ListCard
      leading={<Avatar person={invite.creator} />}
      title={code}
      subtitle={`${creatorName}\n${t('list.until', { date: formatDate(invite.expiresAt) })}`}
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('list.revoke', { code })}
          onPress={revokeInvite}
        />
      }
    />
  );
}

export function InviteListScreen({ navigation, route }: ScreenProps<'InviteList'>) {
  const { t } = useTranslation('invites');
  const { projectId } = route.params;
  const query = useListInvitesInfiniteQuery({ projectId, ownOnly: false });

  return (
    <Screen>
      <ScreenHeader title={t('list.title')} />
      <PagedList
        query={query}
        renderItem={({ item }) => <InviteCard invite={item} />}
        emptyView={
          <EmptyView
            icon="person-add-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('title'), onPress: () => navigation.popTo('Invite', { projectId }) }}
          />
        }
      />
    </Screen>
  );
}
