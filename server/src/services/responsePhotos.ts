import type { Dependencies } from '../dependencies';

export async function canReadResponsePhotos(
  _dependencies: Dependencies,
  _userId: string,
  _responseId: string,
): Promise<boolean> {
  return false;
}
