import type { BannedPerson } from '@nabura/domain/members';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { usePersonName } from '../../hooks/usePersonName';
import { useListBannedPeopleInfiniteQuery, useSetBanMutation } from '../../store/membersApi';
import { useToast } from '../common/ToastProvider';
import { PagedList } from '../layout/PagedList';
import { PersonCard } from '../people/PersonCard';
import { useSheets } from '../sheets/SheetProvider';
import { EmptyView } from '../states/EmptyView';

function BannedPersonCard({ projectId, person }: { projectId: string; person: BannedPerson }) {
  const { t } = useTranslation('projects');
  const { askConfirmation } = useSheets();
  const { showToast } = useToast();
  const { formatDate } = useFormatters();
  const [setBan] = useSetBanMutation();
  const name = usePersonName(person);

  const [removeBan] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('bans.liftTitle', { name }),
      message: t('bans.liftMessage'),
      confirmLabel: t('bans.lift'),
    });
    if (isConfirmed) {
      await setBan({ projectId, userId: person.id, isBanned: false }).unwrap();
      showToast(t('bans.lifted', { name }));
    }
  });

  const subtitle = t('bans.bannedOn', { date: formatDate(person.bannedAt) });
  return <PersonCard person={person} subtitle={subtitle} onOpenMenu={removeBan} />;
}

export function BanList({ projectId }: { projectId: string }) {
  const { t } = useTranslation('projects');
  const query = useListBannedPeopleInfiniteQuery(projectId);

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <BannedPersonCard projectId={projectId} person={item} />}
      emptyView={
        <EmptyView
          icon="happy-outline"
          title={t('bans.emptyTitle')}
          message={t('bans.emptyMessage')}
        />
      }
    />
  );
}
