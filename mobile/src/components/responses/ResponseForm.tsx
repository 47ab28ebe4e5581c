import { adaptAnswers, TEXT_ANSWER_MAX_LENGTH } from '@nabura/domain/answers';
import type { Answer } from '@nabura/domain/answers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFreshPosition } from '../../hooks/questionnaires/useFreshPosition';
import { useHardwareBack } from '../../hooks/questionnaires/useHardwareBack';
import type { UpdateDraft } from '../../hooks/questionnaires/useResponseDraft';
import { useJoinedProject } from '../../hooks/useJoinedProjects';
import type { ResponseDraft } from '../../store/responseDrafts';
import { Banner } from '../common/Banner';
import { FormContent } from '../layout/FormContent';
import { FormButtons } from './FormButtons';
import { FormProgress } from './FormProgress';
import type { FormStatus } from './FormProgress';
import { QuestionPage } from './QuestionPage';
import { findPageProblem, listPages } from './responsePages';
import type { QuestionnaireOutline, ResponsePage } from './responsePages';
import { ReviewPage } from './ReviewPage';
import { SitePage } from './SitePage';

interface ResponseFormProps {
  questionnaire: QuestionnaireOutline;
  draft: ResponseDraft;
  updateDraft: UpdateDraft;
  status: FormStatus | null;
  isSubmitting?: boolean;
  onSubmit: (options: { shouldStartNext: boolean }) => void;
}

/** The pages of a response. A question may be passed by; only submitting checks the answers. */
export function ResponseForm({
  questionnaire,
  draft: rawDraft,
  updateDraft,
  status,
  isSubmitting = false,
  onSubmit,
}: ResponseFormProps) {
  const { t } = useTranslation(['questionnaires', 'common']);
  const { projectId, isSurvey, questions } = questionnaire;
  const zone = useJoinedProject(projectId)?.zone;
  const isLocating = useFreshPosition(isSurvey, rawDraft, updateDraft);
  const [isOpenedFromReview, setIsOpenedFromReview] = useState(false);

  const draft = { ...rawDraft, answers: adaptAnswers(questions, rawDraft.answers) };
  const pages = listPages(questionnaire);
  const reviewIndex = pages.length - 1;
  const pageIndex = Math.min(draft.pageIndex, reviewIndex);
  const page = pages[pageIndex] ?? { type: 'review' };

  function openPage(index: number, { isFromReview = false } = {}) {
    setIsOpenedFromReview(isFromReview);
    updateDraft(current => ({ ...current, pageIndex: index }));
  }

  function setAnswer(questionId: string, answer: Answer | undefined) {
    updateDraft(current => ({ ...current, answers: { ...current.answers, [questionId]: answer } }));
  }

  function getPageError(checkedPage: ResponsePage): string | undefined {
    const problem = findPageProblem(checkedPage, draft);
    return problem ? t(`problems.${problem}`, { limit: TEXT_ANSWER_MAX_LENGTH }) : undefined;
  }

  function handleSubmit(options: { shouldStartNext: boolean }) {
    const invalidIndex = pages.findIndex(getPageError);
    if (invalidIndex === -1) {
      onSubmit(options);
    } else {
      openPage(invalidIndex, { isFromReview: true });
    }
  }

  const openPreviousPage = pageIndex > 0 ? () => openPage(pageIndex - 1) : null;
  useHardwareBack(isSubmitting ? null : openPreviousPage);

  const error = isOpenedFromReview ? getPageError(page) : undefined;
  const nextIndex = isOpenedFromReview ? reviewIndex : pageIndex + 1;
  const nextAction = {
    label: t(nextIndex === reviewIndex ? 'form.review' : 'common:actions.next'),
    onPress: () => openPage(nextIndex),
  };

  return (
    <>
      <FormProgress
        page={page}
        questionCount={questions.length}
        fraction={(pageIndex + 1) / pages.length}
        status={status}
      />
      <FormContent
        key={pageIndex}
        footer={
          <FormButtons
            onBack={openPreviousPage}
            nextAction={page.type === 'review' ? null : nextAction}
            onSubmit={handleSubmit}
            isSurvey={isSurvey}
            isSubmitting={isSubmitting}
          />
        }
      >
        {draft.completedAt !== null && pageIndex === 0 && (
          <Banner tone="warning" title={t('returned.title')} message={t('returned.message')} />
        )}
        {page.type === 'site' && (
          <SitePage
            draft={draft}
            updateDraft={updateDraft}
            zone={zone}
            isLocating={isLocating}
            error={error}
          />
        )}
        {page.type === 'question' && (
          <QuestionPage
            question={page.question}
            answer={draft.answers[page.question.id]}
            onChange={answer => setAnswer(page.question.id, answer)}
            zone={zone}
            error={error}
          />
        )}
        {page.type === 'review' && (
          <ReviewPage
            pages={pages}
            draft={draft}
            getPageError={getPageError}
            onOpenPage={index => openPage(index, { isFromReview: true })}
          />
        )}
      </FormContent>
    </>
  );
}
