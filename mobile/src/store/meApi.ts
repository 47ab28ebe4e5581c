import type { User, UserUpdate } from '@nabura/domain/users';

import { baseApi } from './baseApi';

export const meApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
    }),

    updateMe: build.mutation<User, UserUpdate>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: (user, _error, update) => {
        const changesAuthor = 'displayName' in update || 'avatarKey' in update;
        return user && changesAuthor ? ['Feed', 'ContributionList', 'Contribution', 'Comment'] : [];
      },
    }),
  }),
});

export const { useGetMeQuery, useUpdateMeMutation } = meApi;
