import { ACCESS_TOKEN_LIFETIME_MS } from '@nabura/domain/auth';
import { SECOND_MS } from '@nabura/domain/time';
import jwt from 'jsonwebtoken';

import type { Clock } from '../clock';
import type { Dependencies } from '../dependencies';

type TokenDependencies = Pick<Dependencies, 'config' | 'clock'>;

const ALGORITHM = 'HS256';

function getTimeSeconds(clock: Clock): number {
  return Math.floor(clock.getTimeMs() / SECOND_MS);
}

export function issueAccessToken({ config, clock }: TokenDependencies, userId: string): string {
  return jwt.sign({ sub: userId, iat: getTimeSeconds(clock) }, config.secretKey, {
    algorithm: ALGORITHM,
    expiresIn: ACCESS_TOKEN_LIFETIME_MS / SECOND_MS,
  });
}

/** Returns the user id in `token`, or null when the token is malformed, forged or expired. */
export function verifyAccessToken(
  { config, clock }: TokenDependencies,
  token: string,
): string | null {
  try {
    const payload = jwt.verify(token, config.secretKey, {
      algorithms: [ALGORITHM],
      clockTimestamp: getTimeSeconds(clock),
    });
    return typeof payload.sub === 'string' ? payload.sub : null;
  } catch {
    return null;
  }
}
