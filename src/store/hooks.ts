import { createContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Me } from '../api/generated';
import { useRequiredContext } from '../lib/useRequiredContext';
import { selectIsOnline } from './connectivity';
import type { RootState } from './reducers';
import type { AppDispatch } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const CurrentUserContext = createContext<Me | null>(null);

/** The signed-in user, available offline. Only for screens behind sign-in. */
export function useCurrentUser(): Me {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
