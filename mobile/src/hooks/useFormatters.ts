import type { Language } from '@nabura/domain/users';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../context/PlatformContext';
import { createFormatters } from '../i18n/formatters';
import type { Formatters } from '../i18n/formatters';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const language = useLanguage();
  return useMemo(() => createFormatters(language, t, clock), [language, t, clock]);
}
