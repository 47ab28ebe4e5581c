import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import licenses from '../../assets/licenses.json';
import { AppText } from '../../components/common/AppText';
import { Divider } from '../../components/common/Divider';
import { ListRow } from '../../components/common/ListRow';
import { ItemList } from '../../components/layout/ItemList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../navigation/routeTypes';
import { spacing } from '../../styles/tokens';

export function LicenseListScreen({ navigation }: ScreenProps<'LicenseList'>) {
  const { t } = useTranslation('settings');

  return (
    <Screen>
      <ScreenHeader title={t('licenses.title')} />
      <ItemList
        data={licenses.packages}
        ListHeaderComponent={<AppText color="textMuted">{t('licenses.introduction')}</AppText>}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ListRow
              title={item.id}
              subtitle={item.license}
              onPress={() => navigation.navigate('LicenseDetail', { packageName: item.id })}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
