import { getAnswerItems, getAnswerPosition, TEXT_ANSWER_MAX_LENGTH } from '@nabura/domain/answers';
import type { Answer } from '@nabura/domain/answers';
import type { Question, QuestionKind } from '@nabura/domain/questions';
import type { Zone } from '@nabura/domain/zones';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { joinFacts } from '../../i18n/formatters';
import { TextLink } from '../common/TextLink';
import { TextField } from '../forms/TextField';
import { LocationField } from '../map/LocationField';
import { PhotoField } from '../photos/PhotoField';
import { RESPONSE_PIN } from '../questionnaires/appearances';
import { ChoiceInput } from './ChoiceInput';
import { PageHeading } from './PageHeading';
import { PrivacyZoneBanner } from './PrivacyZoneBanner';
import { ScaleInput } from './ScaleInput';

const MAP_HEIGHT_FRACTION = 0.35;

/** The kinds whose input has no way of its own to take an answer back. */
const CLEARABLE_KINDS: QuestionKind[] = ['single', 'scale', 'location'];

interface QuestionPageProps {
  question: Question;
  answer: Answer | undefined;
  onChange: (answer: Answer | undefined) => void;
  zone: Zone | undefined;
  error: string | undefined;
}

function AnswerInput({ question, answer, onChange, zone, error }: QuestionPageProps) {
  const { t } = useTranslation('questionnaires');
  const windowHeight = useWindowDimensions().height;

  switch (question.kind) {
    case 'single':
    case 'multi':
      return <ChoiceInput question={question} answer={answer} onChange={onChange} error={error} />;
    case 'scale':
      return <ScaleInput question={question} answer={answer} onChange={onChange} error={error} />;
    case 'text':
      return (
        <TextField
          multiline
          label={t('form.textLabel')}
          value={typeof answer === 'string' ? answer : ''}
          onChangeText={onChange}
          characterLimit={TEXT_ANSWER_MAX_LENGTH}
          error={error}
        />
      );
    case 'photo':
      return <PhotoField photoKeys={getAnswerItems(answer)} onChange={onChange} error={error} />;
    case 'location':
      return (
        <LocationField
          value={getAnswerPosition(answer)}
          onChange={onChange}
          pin={RESPONSE_PIN}
          zone={zone}
          height={Math.round(windowHeight * MAP_HEIGHT_FRACTION)}
          error={error}
        />
      );
  }
}

export function QuestionPage(props: QuestionPageProps) {
  const { t } = useTranslation(['questionnaires', 'common']);
  const { question, answer, onChange } = props;
  const requirement = t(question.required ? 'form.required' : 'common:optional');
  const canClear =
    !question.required && answer !== undefined && CLEARABLE_KINDS.includes(question.kind);

  return (
    <>
      <PageHeading
        title={question.prompt}
        hint={joinFacts(t(`kinds.${question.kind}.instruction`), requirement)}
      />
      <AnswerInput {...props} />
      <PrivacyZoneBanner position={getAnswerPosition(answer)} />
      {canClear && <TextLink label={t('form.clearAnswer')} onPress={() => onChange(undefined)} />}
    </>
  );
}
