import { RSVP_ANSWERS } from '@nabura/domain/events';
import type { EventSummary } from '@nabura/domain/events';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSendRsvp } from '../../hooks/events/useRsvp';
import { createStyleHook } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Field } from '../forms/Field';
import { Footer } from '../layout/Footer';

export function RsvpFooter({ event }: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const sendRsvp = useSendRsvp(event);
  const goingText = event.goingCount > 0 ? t('goingCount', { count: event.goingCount }) : undefined;

  return (
    <Footer>
      <Field label={t('rsvp.question')} annotation={goingText}>
        <View role="radiogroup" aria-label={t('rsvp.question')} style={styles.answers}>
          {RSVP_ANSWERS.map(answer => {
            const isSelected = answer === event.rsvpAnswer;
            return (
              <Touchable
                key={answer}
                role="radio"
                aria-label={t(`rsvp.${answer}`)}
                aria-checked={isSelected}
                onPress={() => sendRsvp(answer)}
                style={[styles.answer, isSelected && styles.selectedAnswer]}
              >
                {isSelected && <Icon name="checkmark" size={18} color="onPrimary" />}
                <AppText
                  variant="button"
                  color={isSelected ? 'onPrimary' : 'link'}
                  style={styles.label}
                >
                  {t(`rsvp.${answer}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </Field>
    </Footer>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  answer: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: '22%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  selectedAnswer: { backgroundColor: colors.primary },
  label: { fontSize: 14 },
}));
