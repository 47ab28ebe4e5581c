import { SEARCH_TEXT_MAX_LENGTH } from '@nabura/domain/primitives';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';
import { TextBox } from './TextBox';

interface SearchBoxProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** Pass its value through `useSearchText` before it becomes a query. */
export function SearchBox({ placeholder, value, onChangeText, autoFocus }: SearchBoxProps) {
  const { t } = useTranslation();

  return (
    <TextBox
      role="searchbox"
      aria-label={placeholder}
      icon="search-outline"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={SEARCH_TEXT_MAX_LENGTH}
      boxStyle={styles.box}
      trailing={
        value !== '' && (
          <IconButton icon="close" label={t('actions.clear')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 2, borderRadius: radii.pill },
});
