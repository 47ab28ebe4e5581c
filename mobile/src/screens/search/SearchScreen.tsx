import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchBox } from '../../components/forms/SearchBox';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SearchResults } from '../../components/search/SearchResults';
import { EmptyView } from '../../components/states/EmptyView';
import { useSearchText } from '../../hooks/useSearchText';
import { spacing } from '../../styles/tokens';

export function SearchScreen() {
  const { t } = useTranslation('search');
  const [typedText, setTypedText] = useState('');
  const searchText = useSearchText(typedText);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <View style={styles.searchBox}>
        <SearchBox
          autoFocus
          placeholder={t('placeholder')}
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      {searchText ? (
        <SearchResults searchText={searchText} />
      ) : (
        <ScrollContent>
          <EmptyView icon="search-outline" title={t('start.title')} message={t('start.message')} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBox: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, paddingTop: 2 },
});
