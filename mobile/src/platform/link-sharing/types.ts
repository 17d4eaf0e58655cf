export interface LinkSharingService {
  /** Opens the system share sheet. Where there is none, copies `url` to the clipboard. */
  shareLink(url: string): Promise<'share-sheet' | 'clipboard'>;
}
