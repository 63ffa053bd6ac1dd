import {shallow} from 'zustand/vanilla/shallow';
import type {ScheduledNotice} from '../../model/reminder/notice';
import type {AppDependencies} from '../../platform/dependencies';

/**
 * Makes the notifier's pending notices equal `expectedNotices`, changing only
 * those that differ. A failing notice is reported, and the others still apply.
 */
export async function reconcileNotices(
  expectedNotices: readonly ScheduledNotice[],
  {notifier, reportError}: Pick<AppDependencies, 'notifier' | 'reportError'>,
): Promise<void> {
  const pendingNotices = await notifier.listPendingNotices();
  const pendingById = new Map(
    pendingNotices.map(notice => [notice.id, notice]),
  );
  const expectedIds = new Set(expectedNotices.map(({id}) => id));

  // Cancelling first keeps the count within `notifier.pendingLimit`.
  await Promise.all(
    pendingNotices
      .filter(({id}) => !expectedIds.has(id))
      .map(({id}) => notifier.cancel(id).catch(reportError)),
  );
  await Promise.all(
    expectedNotices
      .filter(notice => !shallow(notice, pendingById.get(notice.id)))
      .map(notice => notifier.schedule(notice).catch(reportError)),
  );
}
