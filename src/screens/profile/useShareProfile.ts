import { useShareLink } from '../../components/useShareLink';

/** Shares the link of a profile. It is also the invite link, since it opens after sign-in. */
export function useShareProfile(): (userId: string, message: string) => Promise<void> {
  const shareLink = useShareLink();
  return (userId, message) => shareLink(`/riders/${userId}`, message);
}
