import type { Dependencies } from '../dependencies';
import { findReadableResponse } from './responses';

export async function canReadResponsePhotos(
  dependencies: Dependencies,
  userId: string,
  responseId: string,
): Promise<boolean> {
  return (await findReadableResponse(dependencies, userId, responseId)) !== null;
}
