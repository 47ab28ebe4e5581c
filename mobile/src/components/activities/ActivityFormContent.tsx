import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Banner } from '../common/Banner';
import { PillButton } from '../common/PillButton';
import { FormContent } from '../layout/FormContent';
import { RestoredDraftBanner } from '../forms/RestoredDraftBanner';

interface ActivityFormContentProps extends PropsWithChildren {
  isPublished: boolean;
  /** The values come from a draft. */
  isRestored: boolean;
  onSubmit: () => Promise<void>;
}

/** The body and footer of the event form and the challenge form. */
export function ActivityFormContent({
  isPublished,
  isRestored,
  onSubmit,
  children,
}: ActivityFormContentProps) {
  const { t } = useTranslation(['events', 'common']);
  const [submitForm, isSubmitting] = useAsyncAction(onSubmit);
  const label = t(isPublished ? 'common:actions.save' : 'form.publish');

  return (
    <FormContent
      footer={<PillButton label={label} isLoading={isSubmitting} onPress={submitForm} />}
    >
      {isRestored && <RestoredDraftBanner />}
      {children}
      {isPublished && <Banner icon="notifications-outline" title={t('form.changeNotice')} />}
    </FormContent>
  );
}
