/** What the Live Activity draws. Every text is already localized. */
export interface LiveActivityContent {
  title: string;
  /** For example "Dhakir · Today 407 of 500". */
  subtitle: string;
  countText: string;
  /** For example "/ 100"; empty when there is no target. */
  targetText: string;
  /** From 0 to 1. */
  progress: number;
  isRightToLeft: boolean;
  /** The deep link that a press opens. */
  url: string;
  /** Epoch milliseconds after which the activity must no longer show. */
  expiresAt: number;
}
