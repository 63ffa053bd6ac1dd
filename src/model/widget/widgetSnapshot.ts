/** What the widgets draw from `date` on. Every text is already localized. */
export interface WidgetEntry {
  /** Local date, YYYY-MM-DD. */
  date: string;
  total: number;
  goal: number;
  streak: number;
  /** From 0 to 1. */
  progress: number;
  totalText: string;
  /** For example "of 500". */
  goalText: string;
  /** For example "160 left" or "Goal reached". */
  statusText: string;
  streakText: string;
  accessibilityLabel: string;
}

export interface WidgetSnapshot {
  isRightToLeft: boolean;
  counterButtonTitle: string;
  /**
   * Ascending by date. A widget draws the last entry whose date is not after
   * the current local date, or the first entry when there is none.
   */
  entries: WidgetEntry[];
}
