import type { Person } from '@nabura/domain/users';
import { useTranslation } from 'react-i18next';

import { useBlockActions } from '../../hooks/moderation/useBlockActions';
import { usePersonName } from '../../hooks/usePersonName';
import { sizes } from '../../styles/tokens';
import { Avatar } from '../common/Avatar';
import { ListCard } from '../common/ListCard';
import { PillButton } from '../common/PillButton';

export function BlockedPersonCard({ person }: { person: Person }) {
  const { t } = useTranslation('moderation');
  const name = usePersonName(person);
  const { unblockPerson, isUnblocking } = useBlockActions(person);

  return (
    <ListCard
      leading={<Avatar person={person} size={sizes.tile} />}
      title={name}
      trailing={
        <PillButton
          variant="secondary"
          isCompact
          label={t('block.unblock')}
          isLoading={isUnblocking}
          onPress={unblockPerson}
        />
      }
    />
  );
}
