import type { User } from '@nabura/domain/users';
import { configureStore } from '@reduxjs/toolkit';
import type { Middleware, ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import { baseApi } from './baseApi';
import type { ThunkDependencies } from './baseApi';
import { createSessionSlice } from './sessionSlice';

export function createAccountStore(
  user: User,
  dependencies: ThunkDependencies,
  persistenceMiddleware: Middleware,
) {
  return configureStore({
    reducer: { api: baseApi.reducer, session: createSessionSlice(user).reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These checks walk the whole state on each action, which zones and traces make too slow.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, persistenceMiddleware),
    // The default waits for an animation frame, which Android does not deliver in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export type AppStore = ReturnType<typeof createAccountStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
