export type NoticeKind =
  | 'daily'
  | 'inactivity3'
  | 'inactivity7'
  | 'inactivity14'
  | 'inactivity30';

export interface ScheduledNotice {
  id: string;
  kind: NoticeKind;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
  /** Localized name of the Android notification channel. */
  channelName: string;
}
