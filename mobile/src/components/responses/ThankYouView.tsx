import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOutboxItem } from '../../hooks/useOutbox';
import { responseKind } from '../../store/outbox/questionnaireKinds';
import { PillButton } from '../common/PillButton';
import { Footer } from '../layout/Footer';
import { ScrollContent } from '../layout/ScrollContent';
import { DeliveryStatus } from '../states/DeliveryStatus';
import { EmptyView } from '../states/EmptyView';

export function ThankYouView({ responseId }: { responseId: string }) {
  const { t } = useTranslation(['questionnaires', 'common', 'errors']);
  const navigation = useNavigation();
  const unsentItem = useOutboxItem(responseKind, responseId);
  const failureCode = unsentItem?.status === 'failed' ? unsentItem.lastError : null;
  const title = t(failureCode ? 'response.notSent' : 'thanks.title');
  const successMessage = t(unsentItem ? 'thanks.queued' : 'thanks.sent');

  useAnnouncement(title);

  return (
    <>
      <ScrollContent>
        <EmptyView
          icon={failureCode ? 'alert-circle-outline' : 'checkmark'}
          tone={failureCode ? 'danger' : 'brand'}
          title={title}
          message={failureCode ? t(`errors:${failureCode}`) : successMessage}
        >
          {unsentItem && <DeliveryStatus item={unsentItem} />}
        </EmptyView>
      </ScrollContent>
      <Footer>
        <PillButton label={t('common:actions.done')} onPress={navigation.goBack} />
      </Footer>
    </>
  );
}
