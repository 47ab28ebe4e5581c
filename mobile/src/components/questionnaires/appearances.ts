import type { QuestionKind } from '@nabura/domain/questions';

import type { IconName } from '../common/Icon';
import type { PinAppearance } from '../map/MapPin';

export const QUESTION_KIND_ICONS: Record<QuestionKind, IconName> = {
  single: 'radio-button-on-outline',
  multi: 'checkbox-outline',
  scale: 'speedometer-outline',
  text: 'text-outline',
  photo: 'camera-outline',
  location: 'location-outline',
};

export const RESPONSE_PIN: PinAppearance = { icon: 'location-outline', tone: 'brand' };

export function getQuestionnaireIcon({ isSurvey }: { isSurvey: boolean }): IconName {
  return isSurvey ? 'compass-outline' : 'clipboard-outline';
}
