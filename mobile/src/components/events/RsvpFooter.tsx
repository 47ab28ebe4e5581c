import { RSVP_ANSWERS } from '@nabura/domain/events';
import type { EventSummary } from '@nabura/domain/events';
import { useTranslation } from 'react-i18next';

import { useSendRsvp } from '../../hooks/events/useRsvp';
import { Field } from '../forms/Field';
import { SegmentedControl } from '../forms/SegmentedControl';
import { Footer } from '../layout/Footer';

export function RsvpFooter({ event }: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const sendRsvp = useSendRsvp(event);

  return (
    <Footer>
      <Field label={t('rsvp.question')}>
        <SegmentedControl
          label={t('rsvp.question')}
          options={RSVP_ANSWERS.map(answer => ({ value: answer, label: t(`rsvp.${answer}`) }))}
          value={event.rsvpAnswer}
          onChange={sendRsvp}
        />
      </Field>
    </Footer>
  );
}
