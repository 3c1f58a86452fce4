import { useGetMeQuery, useListRegionsQuery } from '../api/generated';
import { useGarageSync } from '../store/garage/useGarageSync';

/** The work that runs for as long as a user is signed in, whichever screen is open. */
export function BackgroundServices(): null {
  useGetMeQuery();
  useListRegionsQuery(undefined, { refetchOnFocus: false });
  useGarageSync();
  return null;
}
