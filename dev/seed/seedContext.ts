import type { UploadedMedia } from '@nabura/domain/media';
import { DAY_MS } from '@nabura/domain/time';
import { parse } from 'date-fns';

import { issueAccessToken } from '../../server/src/auth/accessTokens';
import { parseConfig } from '../../server/src/config';
import { createDependencies } from '../../server/src/createDependencies';
import type { Dependencies } from '../../server/src/dependencies';
import { startServer } from '../../server/src/startServer';
import { renderJpeg } from '../pictures/renderJpeg';
import { requestJson } from '../requestJson';
import type { Backend } from '../stack/backend';
import { getLoopbackUrl } from '../stack/ports';
import { signInWithMailedCode } from '../stack/signIn';
import { PEOPLE } from './people';
import type { PersonKey } from './people';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Each file in `steps/` exports `runSeedStep(context: SeedContext)`. */
export interface SeedContext {
  /** The server's dependencies, for calling a service directly. */
  dependencies: Dependencies;
  /** Sets the server's clock to `dayCount` days before the start of seeding. */
  setDaysAgo: (dayCount: number) => void;
  /** Returns the time `dayOffset` days after the start of seeding, at `localTime` (`09:30`) if given. */
  getTimestamp: (dayOffset: number, localTime?: string) => string;
  createAccount: (person: PersonKey) => Promise<unknown>;
  getUserId: (person: PersonKey) => Promise<string>;
  /** Calls the API as `person`, and rejects unless the status is 2xx. */
  sendRequest: <Result>(
    person: PersonKey,
    method: HttpMethod,
    path: string,
    body?: object,
  ) => Promise<Result>;
  /** Uploads the SVG document as a JPEG and resolves with its photo key. */
  uploadPicture: (person: PersonKey, svg: string) => Promise<string>;
}

/** Starts a private instance of the real server, with a settable clock and no rate limits. */
export async function startSeedServer({ environment, inbox }: Backend) {
  const startTimeMs = Date.now();
  let timeMs = startTimeMs;

  const dependencies = createDependencies(parseConfig({ ...environment, PORT: '0' }), {
    clock: { getTimeMs: () => timeMs },
    rateLimiters: {
      countCodeRequest: async () => {},
      refundCodeRequest: async () => {},
      countWrite: async () => {},
    },
  });
  // Queued jobs are left to the API, which has the real clock.
  const server = await startServer(dependencies, []);
  const apiUrl = getLoopbackUrl(server.port);

  const context: SeedContext = {
    dependencies,

    setDaysAgo: dayCount => {
      timeMs = Math.round(startTimeMs - dayCount * DAY_MS);
    },

    getTimestamp: (dayOffset, localTime) => {
      const date = new Date(startTimeMs + dayOffset * DAY_MS);
      return (localTime ? parse(localTime, 'HH:mm', date) : date).toISOString();
    },

    createAccount: person => signInWithMailedCode(apiUrl, inbox, PEOPLE[person].email),

    getUserId: async person => {
      const user = await dependencies.repositories.users.findByEmail(PEOPLE[person].email);
      if (!user) {
        throw new Error(`The seeded person ${person} has no account`);
      }
      return user.id;
    },

    sendRequest: async (person, method, path, body) => {
      const accessToken = issueAccessToken(dependencies, await context.getUserId(person));
      return requestJson(method, apiUrl + path, { body, accessToken });
    },

    uploadPicture: async (person, svg) => {
      const body = new FormData();
      body.append('file', new Blob([new Uint8Array(await renderJpeg(svg))]), 'picture.jpg');
      const { key } = await context.sendRequest<UploadedMedia>(person, 'POST', '/media', body);
      return key;
    },
  };

  return { context, stop: server.stop };
}
