import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';

const MAX_UNCOLLAPSED_LENGTH = 360;
const COLLAPSED_LINE_COUNT = 5;

/** A long text starts collapsed, so that the Join button below it stays in view. */
export function ProjectDescription({ description }: { description: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && description.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View>
      <AppText color="textMuted" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {description}
      </AppText>
      {isCollapsed && (
        <TextLink label={t('actions.showMore')} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}
