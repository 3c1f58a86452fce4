import { useGetMeQuery, useListRegionsQuery } from '../api/generated';

/** The work that runs for as long as a user is signed in, whichever screen is open. */
export function BackgroundServices(): null {
  useGetMeQuery();
  useListRegionsQuery(undefined, { refetchOnFocus: false });
  return null;
}
