import { LEGAL_DOCUMENT_NAMES } from '@nabura/domain/legal/document';
import { getLegalDocument } from '@nabura/domain/legal/getLegalDocument';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/useFormatters';
import { spacing } from '../../styles/tokens';
import { TextLink } from '../common/TextLink';

export function LegalLinks() {
  const navigation = useNavigation();
  const language = useLanguage();

  return (
    <View style={styles.links}>
      {LEGAL_DOCUMENT_NAMES.map(document => (
        <TextLink
          key={document}
          label={getLegalDocument(document, language).title}
          onPress={() => navigation.navigate('LegalDocument', { document })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
