import { useTranslation } from 'react-i18next';

import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyView } from './EmptyView';

export function CrashView({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollContent>
        <EmptyView
          icon="construct-outline"
          tone="warning"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), onPress: onRestart }}
        />
      </ScrollContent>
    </Screen>
  );
}
