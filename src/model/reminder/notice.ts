export type NoticeKind =
  | 'daily'
  | 'practice'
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
  /** The deep link that a press opens; by default the general counter. */
  url?: string;
  /** Localized name of the Android notification channel. */
  channelName: string;
}
