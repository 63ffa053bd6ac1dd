import {shallow} from 'zustand/vanilla/shallow';
import type {LiveActivityContent} from '../../model/widget/liveActivityContent';
import type {LiveActivity} from '../../platform/liveActivity';

/** Await each call before making the next. */
interface ActivityPresenter {
  /** Starts or updates. After a failed start it is a no-op until an end. */
  show(content: LiveActivityContent): Promise<void>;
  /** Ends a running activity; the system removes it at `content.expiresAt`. */
  scheduleRemoval(content: LiveActivityContent): Promise<void>;
  /** Removes every activity now; a running one ends on the expired `content`. */
  remove(content: LiveActivityContent | null): Promise<void>;
}

/** Tracks whether an activity runs, to choose the right `liveActivity` call. */
export function createActivityPresenter(
  liveActivity: LiveActivity,
): ActivityPresenter {
  let shownContent: LiveActivityContent | null = null;
  let hasRequestedStart = false;

  /** Returns whether an activity was running. */
  function resetState(): boolean {
    const wasRunning = shownContent !== null;
    shownContent = null;
    hasRequestedStart = false;
    return wasRunning;
  }

  return {
    show: async content => {
      if (!hasRequestedStart) {
        hasRequestedStart = true;
        await liveActivity.start(content);
        shownContent = content;
      } else if (shownContent && !shallow(content, shownContent)) {
        await liveActivity.update(content);
        shownContent = content;
      }
    },
    scheduleRemoval: async content => {
      if (resetState()) {
        await liveActivity.end(content);
      }
    },
    remove: content => liveActivity.end(resetState() ? content : null),
  };
}
