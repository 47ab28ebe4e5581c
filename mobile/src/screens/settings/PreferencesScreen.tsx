import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/common/Avatar';
import { IconRow } from '../../components/common/IconRow';
import { ListCard } from '../../components/common/ListCard';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DataDownloadRow } from '../../components/settings/DataDownloadRow';
import { GeneralSettings } from '../../components/settings/GeneralSettings';
import { PrivacySettings } from '../../components/settings/PrivacySettings';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/routeTypes';
import { sizes } from '../../styles/tokens';

export function PreferencesScreen({ navigation }: ScreenProps<'Preferences'>) {
  const { t } = useTranslation(['settings', 'profile']);
  const user = useCurrentUser();

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScrollContent>
        <ListCard
          leading={<Avatar person={user} size={sizes.button} />}
          title={user.displayName}
          subtitle={t('profile:edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <GeneralSettings />
        <PrivacySettings />
        <Section title={t('sections.help')}>
          <RowGroup>
            <IconRow
              icon="help-buoy-outline"
              title={t('support.title')}
              subtitle={t('support.description')}
              onPress={() => navigation.navigate('ContactSupport')}
            />
            <IconRow
              icon="information-circle-outline"
              title={t('about.title')}
              subtitle={t('about.description')}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Section>
        <Section title={t('sections.data')}>
          <RowGroup>
            <DataDownloadRow />
            <IconRow
              icon="trash-outline"
              tone="danger"
              title={t('deletion.title')}
              titleColor="danger"
              subtitle={t('deletion.description')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowGroup>
        </Section>
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
