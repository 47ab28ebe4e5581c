import { isReviewableType } from '@nabura/domain/contributions';
import { extractPosition } from '@nabura/domain/geometry';

import type { ContributionExportRow } from '../repositories/exports';
import { assignPhotoPaths, joinItems } from './table';
import type { Column, Table } from './table';

function listPhotos(row: ContributionExportRow) {
  return assignPhotoPaths(row.id, row.photoKeys);
}

const COLUMNS: Column<ContributionExportRow>[] = [
  { header: 'id', getCell: row => row.id },
  { header: 'type', getCell: row => row.type },
  { header: 'theme', getCell: row => row.theme },
  { header: 'title', getCell: row => row.title },
  { header: 'description', getCell: row => row.description },
  { header: 'author', getCell: row => row.authorName },
  { header: 'createdAt', getCell: row => row.createdAt },
  { header: 'address', getCell: row => row.address },
  { header: 'lat', getCell: row => row.lat },
  { header: 'lng', getCell: row => row.lng },
  { header: 'likeCount', getCell: row => row.likeCount },
  { header: 'commentCount', getCell: row => row.commentCount },
  {
    header: 'reviewStatus',
    getCell: row => (isReviewableType(row.type) ? row.reviewStatus : null),
  },
  { header: 'reply', getCell: row => row.reply },
  { header: 'repliedAt', getCell: row => row.repliedAt },
  { header: 'photos', getCell: row => joinItems(listPhotos(row).map(photo => photo.path)) },
];

export function createContributionTable(
  readRows: () => AsyncIterable<ContributionExportRow>,
): Table<ContributionExportRow> {
  return {
    subject: 'contributions',
    columns: COLUMNS,
    readRows,
    getPosition: extractPosition,
    listPhotos,
  };
}
