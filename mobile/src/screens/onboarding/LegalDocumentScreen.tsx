import { getLegalDocument } from '@nabura/domain/legal/getLegalDocument';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Section } from '../../components/common/Section';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useLanguage } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routeTypes';

const DOCUMENT_ICONS = { privacy: 'shield-checkmark-outline', rules: 'people-outline' } as const;

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>) {
  const { document } = route.params;
  const { title, introduction, sections } = getLegalDocument(document, useLanguage());

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        <Banner icon={DOCUMENT_ICONS[document]} title={introduction} />
        {sections.map(({ heading, paragraphs }) => (
          <Section key={heading} title={heading}>
            {paragraphs.map(paragraph => (
              <AppText key={paragraph} selectable>
                {paragraph}
              </AppText>
            ))}
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
