import { buildExportFileName } from '@nabura/domain/exports';
import type { ExportFormat } from '@nabura/domain/exports';

import type { Dependencies } from '../dependencies';
import { createContributionTable } from '../exports/contributionTable';
import { generateExport } from '../exports/formats';
import { createResponseTable } from '../exports/responseTable';
import { XLSX_MAX_ROW_COUNT } from '../exports/xlsx';
import type { Chunks } from '../exports/zip';
import { createInputError } from '../input';
import { getCreationCursor } from '../pagination';
import type { TimeCursor } from '../pagination';
import { getCompletionCursor } from '../repositories/responses';
import { assertCanModerateProject } from './assertions';
import { getProject } from './projects';
import { getQuestionnaire } from './questionnaires';
import { toSubmittedResponse } from './responses';

export interface ExportFile {
  fileName: string;
  content: Chunks;
}

async function* readAllBatches<Row>(
  readBatch: (cursor: TimeCursor | null) => Promise<Row[]>,
  getCursor: (row: Row) => TimeCursor,
): AsyncGenerator<Row> {
  let cursor: TimeCursor | null = null;
  do {
    const rows: Row[] = await readBatch(cursor);
    yield* rows;

    const lastRow = rows.at(-1);
    cursor = lastRow ? getCursor(lastRow) : null;
  } while (cursor);
}

function assertFormatHolds(format: ExportFormat, rowCount: number): void {
  if (format === 'xlsx' && rowCount > XLSX_MAX_ROW_COUNT) {
    throw createInputError({
      format: `xlsx holds at most ${XLSX_MAX_ROW_COUNT} rows, but the export has ${rowCount}`,
    });
  }
}

export async function exportResponses(
  { mediaStorage, repositories }: Dependencies,
  userId: string,
  questionnaireId: string,
  format: ExportFormat,
): Promise<ExportFile> {
  const questionnaire = await getQuestionnaire({ repositories }, userId, questionnaireId);
  assertCanModerateProject(questionnaire.projectAccess);
  assertFormatHolds(format, questionnaire.responseCount);

  async function readBatch(cursor: TimeCursor | null) {
    const rows = await repositories.exports.listResponses(questionnaireId, cursor);
    return rows.map(toSubmittedResponse);
  }

  const readRows = () => readAllBatches(readBatch, getCompletionCursor);
  const table = createResponseTable(questionnaire.questions, readRows);
  return {
    fileName: buildExportFileName(questionnaire.title, table.subject, format),
    content: generateExport(table, format, mediaStorage),
  };
}

export async function exportContributions(
  dependencies: Dependencies,
  userId: string,
  projectId: string,
  format: ExportFormat,
): Promise<ExportFile> {
  const { mediaStorage, repositories } = dependencies;
  const project = await getProject(dependencies, userId, projectId);
  assertCanModerateProject(project);
  assertFormatHolds(format, project.contributionCount);

  function readBatch(cursor: TimeCursor | null) {
    return repositories.exports.listContributions(projectId, cursor);
  }

  const table = createContributionTable(() => readAllBatches(readBatch, getCreationCursor));
  return {
    fileName: buildExportFileName(project.title, table.subject, format),
    content: generateExport(table, format, mediaStorage),
  };
}
