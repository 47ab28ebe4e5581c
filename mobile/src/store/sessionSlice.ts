import { hasCompletedProfile } from '@nabura/domain/users';
import type { User } from '@nabura/domain/users';
import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

import { meApi } from './meApi';

export const onboardingCompleted = createAction('session/onboardingCompleted');

const isUserResponse = isAnyOf(
  meApi.endpoints.getMe.matchFulfilled,
  meApi.endpoints.updateMe.matchFulfilled,
);

export function createSessionSlice(user: User) {
  return createSlice({
    name: 'session',
    initialState: { user, isOnboarding: !hasCompletedProfile(user) },
    reducers: {},
    extraReducers: builder => {
      builder.addCase(onboardingCompleted, state => {
        state.isOnboarding = false;
      });
      builder.addMatcher(isUserResponse, (state, action) => {
        state.user = action.payload;
      });
    },
  });
}
