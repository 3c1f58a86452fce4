/** The pages that open without sign-in. Store listings link to them. */
export const PUBLIC_PAGE_PATHS = {
  terms: 'terms',
  privacy: 'privacy',
  accountDeletion: 'delete-account',
} as const;

export type PublicPage = keyof typeof PUBLIC_PAGE_PATHS;

export function findPublicPage(url: string): PublicPage | undefined {
  const path = /^(?:https?:\/\/[^/]+\/|koleya:\/\/)([^?#]*?)\/?(?:[?#]|$)/.exec(url)?.[1];
  const pages = Object.keys(PUBLIC_PAGE_PATHS) as PublicPage[];
  return pages.find(page => PUBLIC_PAGE_PATHS[page] === path);
}
