/** What the widgets draw from `date` on. Every text is already localized. */
export interface WidgetEntry {
  /** Counting date, YYYY-MM-DD. */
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
  /** The local hour at which the counting date changes. */
  dayStartHour: number;
  /**
   * Ascending by date. A widget draws the last entry whose date is not after
   * the current counting date, or the first entry when there is none.
   */
  entries: WidgetEntry[];
}
