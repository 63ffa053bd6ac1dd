import type {LiveActivityContent} from '../model/widget/liveActivityContent';

export interface LiveActivity {
  /** Replaces any current activity. Rejects when activities are unavailable. */
  start(content: LiveActivityContent): Promise<void>;
  update(content: LiveActivityContent): Promise<void>;
  /**
   * Ends the activity on `content`. The system removes it at
   * `content.expiresAt`, also while the app is suspended, or at once when that
   * time has passed. With `null`, removes every activity of the app at once.
   */
  end(content: LiveActivityContent | null): Promise<void>;
}
