import type { DeletionRequest } from '@nabura/domain/personalData';
import type { SupportMessage, SupportMessageInput } from '@nabura/domain/support';
import type { User } from '@nabura/domain/users';

import { baseApi } from './baseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createSupportMessage: build.mutation<SupportMessage, SupportMessageInput>({
      query: data => ({ method: 'POST', url: '/support-messages', data }),
    }),

    requestDeletion: build.mutation<User, DeletionRequest>({
      query: data => ({ method: 'POST', url: '/me/deletion-request', data }),
    }),
  }),
});

export const { useRequestDeletionMutation } = accountApi;
