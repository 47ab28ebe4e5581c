import { removeAccents } from '@nabura/domain/accents';
import type { BoundaryArea } from '@nabura/domain/boundaryFiles';
import type { Zone } from '@nabura/domain/zones';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/useFormatters';
import { useZoneAreaText } from '../../hooks/zones/useZoneAreaText';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { PillButton } from '../common/PillButton';
import { SearchBox } from '../forms/SearchBox';
import { Footer } from '../layout/Footer';
import { ItemList } from '../layout/ItemList';
import { EmptyView } from '../states/EmptyView';
import { ZoneTile } from './ZoneTile';
import { usePreventRemove } from '@react-navigation/native';

interface AreaPickerProps {
  areas: BoundaryArea[];
  onSelect: (zone: Zone) => void;
  onCancel: () => void;
}

function normalizeName(name: string): string {
  return removeAccents(name).trim().toLowerCase();
}

function AreaCard({ name, zone, onPress }: { name: string; zone: Zone; onPress: () => void }) {
  const areaText = useZoneAreaText(zone);
  const tile = <ZoneTile zone={zone} size={52} />;
  return <ListCard leading={tile} title={name} subtitle={areaText} onPress={onPress} />;
}

/** The areas of an imported file, by name. */
export function AreaPicker({ areas, onSelect, onCancel }: AreaPickerProps) {
  const { t } = useTranslation(['projects', 'common']);
  const language = useLanguage();
  const [typedText, setTypedText] = useState('');

  // Back returns to the map instead of closing the editor.
  usePreventRemove(true, onCancel);

  const sortedAreas = useMemo(() => {
    const collator = new Intl.Collator(language, { numeric: true });
    return areas
      .map(({ name, zone }, index) => ({
        id: String(index),
        name: name ?? t('import.unnamedArea', { number: index + 1 }),
        zone,
      }))
      .sort((first, second) => collator.compare(first.name, second.name));
  }, [areas, language, t]);

  const searchText = normalizeName(typedText);
  const matchingAreas = sortedAreas.filter(area => normalizeName(area.name).includes(searchText));

  return (
    <>
      <View style={styles.header}>
        <AppText color="textMuted">{t('import.chooseArea', { total: areas.length })}</AppText>
        <SearchBox placeholder={t('searchByName')} value={typedText} onChangeText={setTypedText} />
      </View>
      <ItemList
        data={matchingAreas}
        renderItem={({ item: { name, zone } }) => (
          <AreaCard name={name} zone={zone} onPress={() => onSelect(zone)} />
        )}
        ListEmptyComponent={
          <EmptyView
            icon="search-outline"
            title={t('import.noMatch')}
            message={t('tryPartOfName')}
          />
        }
      />
      <Footer>
        <PillButton variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
