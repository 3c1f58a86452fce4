export interface Sharing {
  copyText(text: string): Promise<void>;
  /** Resolves `copied` where there is no share sheet and the link went to the clipboard. */
  shareLink(link: { message: string; url: string }): Promise<'shared' | 'copied'>;
}
