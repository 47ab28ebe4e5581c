import { getAnswerItems, getAnswerPosition } from '@nabura/domain/answers';
import type { Answer } from '@nabura/domain/answers';
import { extractPosition } from '@nabura/domain/geometry';
import type { Question } from '@nabura/domain/questions';
import { listResponsePhotoKeys } from '@nabura/domain/responses';
import type { SubmittedResponse } from '@nabura/domain/responses';

import { assignPhotoPaths, deduplicateHeaders, joinItems } from './table';
import type { Cell, Column, Table } from './table';

type ResponseColumn = Column<SubmittedResponse>;

const FIXED_COLUMNS: ResponseColumn[] = [
  { header: 'id', getCell: response => response.id },
  { header: 'respondent', getCell: response => response.respondent },
  { header: 'completedAt', getCell: response => response.completedAt },
  { header: 'submittedAt', getCell: response => response.submittedAt },
  { header: 'lat', getCell: response => response.lat },
  { header: 'lng', getCell: response => response.lng },
  { header: 'accuracyM', getCell: response => response.accuracyM },
];

function listPhotos(questions: Question[], response: SubmittedResponse) {
  return assignPhotoPaths(response.id, listResponsePhotoKeys(questions, response));
}

function getPhotoCell(questions: Question[], response: SubmittedResponse, keys: string[]): Cell {
  const photos = listPhotos(questions, response).filter(photo => keys.includes(photo.key));
  return joinItems(photos.map(photo => photo.path));
}

function createQuestionColumns(question: Question, questions: Question[]): ResponseColumn[] {
  const { id, kind, prompt, options } = question;

  function createColumn(
    header: string,
    getAnswerCell: (answer: Answer, response: SubmittedResponse) => Cell,
  ): ResponseColumn {
    function getCell(response: SubmittedResponse) {
      const answer = response.answers[id];
      return answer === undefined ? null : getAnswerCell(answer, response);
    }
    return { header, getCell };
  }

  switch (kind) {
    case 'single':
    case 'text':
      return [createColumn(prompt, String)];
    case 'scale':
      return [createColumn(prompt, Number)];
    case 'multi':
      return [
        createColumn(prompt, answer => joinItems(getAnswerItems(answer))),
        ...(options ?? []).map(option =>
          createColumn(`${prompt} [${option}]`, answer =>
            Number(getAnswerItems(answer).includes(option)),
          ),
        ),
      ];
    case 'photo':
      return [
        createColumn(prompt, (answer, response) =>
          getPhotoCell(questions, response, getAnswerItems(answer)),
        ),
      ];
    case 'location':
      return [
        createColumn(`${prompt} [lat]`, answer => getAnswerPosition(answer)?.lat ?? null),
        createColumn(`${prompt} [lng]`, answer => getAnswerPosition(answer)?.lng ?? null),
      ];
  }
}

export function createResponseTable(
  questions: Question[],
  readRows: () => AsyncIterable<SubmittedResponse>,
): Table<SubmittedResponse> {
  const locationQuestion = questions.find(question => question.kind === 'location');

  return {
    subject: 'responses',
    columns: deduplicateHeaders([
      ...FIXED_COLUMNS,
      {
        header: 'photos',
        getCell: response => getPhotoCell(questions, response, response.photoKeys),
      },
      ...questions.flatMap(question => createQuestionColumns(question, questions)),
    ]),
    readRows,
    getPosition: response =>
      extractPosition(response) ??
      getAnswerPosition(locationQuestion && response.answers[locationQuestion.id]),
    listPhotos: response => listPhotos(questions, response),
  };
}
