import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../common/Section';

const MAX_CARD_COUNT = 3;

interface ActivitySectionProps {
  title: string;
  cards: ReactElement[];
  onSeeAll: () => void;
}

/** The first few events or challenges of a list. It renders nothing when the list is empty. */
export function ActivitySection({ title, cards, onSeeAll }: ActivitySectionProps) {
  const { t } = useTranslation();
  if (cards.length === 0) {
    return null;
  }

  return (
    <Section title={title} action={{ label: t('actions.seeAll'), onPress: onSeeAll }}>
      {cards.slice(0, MAX_CARD_COUNT)}
    </Section>
  );
}
