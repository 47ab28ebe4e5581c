import type { Response } from 'express';

import type { Creation } from '../services/creation';

export function sendCreation(response: Response, { resource, isNew }: Creation<unknown>): void {
  response.status(isNew ? 201 : 200).json(resource);
}
