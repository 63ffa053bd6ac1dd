import type {CountingChange} from '../../model/counter/countingChanges';
import {isRunFinished} from '../../model/routine/sequence';
import type {LiveActivityContent} from '../../model/widget/liveActivityContent';
import type {CancelTimer} from '../../platform/clock';
import {getLocale} from '../../model/settings/locale';
import {
  combineSubscriptions,
  type Unsubscribe,
} from '../../platform/subscription';
import {createActivityPresenter} from './activityPresenter';
import {
  buildActivityContent,
  isSequence,
  type ActivitySubject,
} from './buildActivityContent';
import {MINUTE_MS} from '../../utils/dates';
import {createSerialTask} from '../../utils/serialTask';
import {createThrottle} from '../../utils/throttle';
import {subscribeToEvent} from '../appEvents';
import type {CoreServices} from '../coreServices';

const UPDATE_INTERVAL_MS = 1000;
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Returns the open counter or sequence that holds session or run `parentId`. */
function findSource(
  {counterStore, sequenceStore}: CoreServices,
  parentId: string,
): ActivitySubject['source'] | undefined {
  const {sequence} = sequenceStore.getState();
  if (sequence.run?.id === parentId) {
    return sequence;
  }
  const {counter} = counterStore.getState();
  return counter.openSessions.some(({id}) => id === parentId)
    ? counter
    : undefined;
}

/** A tap selects its session or run; any other change keeps `subject`'s. */
function applyChangesToSubject(
  services: CoreServices,
  subject: ActivitySubject | null,
  changes: readonly CountingChange[],
): ActivitySubject | null {
  const tap = changes.find(change => change.kind === 'addTaps')?.tally;
  const selection = tap
    ? {parentId: tap.parentId, expiresAt: tap.lastTapAt + IDLE_TIMEOUT_MS}
    : subject;
  if (!selection) {
    return null;
  }
  const now = services.dependencies.clock.now();
  const source = findSource(services, selection.parentId);
  if (!source) {
    // The session is closed, and only `subject` still has its final count.
    return subject && {...subject, expiresAt: now};
  }
  const isFinished = isSequence(source) && isRunFinished(source.run);
  const expiresAt = isFinished ? now : selection.expiresAt;
  return {parentId: selection.parentId, source, expiresAt};
}

/** Keeps the Live Activity on the counter or sequence that was tapped last. */
export function startLiveActivityUpdates(services: CoreServices): Unsubscribe {
  const {events, i18n, progressStore, settingsStore} = services;
  const {appLifecycle, clock, liveActivity, reportError} =
    services.dependencies;
  const presenter = createActivityPresenter(liveActivity);
  let subject: ActivitySubject | null = null;
  let isInBackground = false;
  let cancelExpiry: CancelTimer | undefined;

  function buildContent(): LiveActivityContent | null {
    const {progress} = progressStore.getState();
    const {language, region} = settingsStore.getState();
    const t = i18n.getFixedT(language);
    return (
      subject &&
      buildActivityContent(
        subject,
        progress,
        t,
        getLocale(language, region),
        services.readLibrary(),
      )
    );
  }

  const presentSubject = createSerialTask(() => {
    cancelExpiry?.();
    const content = buildContent();
    if (!content || content.expiresAt <= clock.now()) {
      subject = null;
      updateThrottle.cancel();
      return presenter.remove(content);
    }
    cancelExpiry = clock.startTimer(
      presentSubject,
      content.expiresAt - clock.now(),
    );
    // A suspended app runs no timers, so the system takes over the removal.
    return isInBackground
      ? presenter.scheduleRemoval(content)
      : presenter.show(content);
  }, reportError);
  const updateThrottle = createThrottle(
    presentSubject,
    UPDATE_INTERVAL_MS,
    clock,
  );

  function setSubject(newSubject: ActivitySubject | null): void {
    if (newSubject && newSubject.expiresAt > clock.now()) {
      updateThrottle.request();
    } else if (subject) {
      presentSubject();
    }
    subject = newSubject;
  }

  // Without a subject, this removes what an earlier launch left behind.
  presentSubject();
  return combineSubscriptions([
    subscribeToEvent(events, 'countingChanged', changes =>
      setSubject(applyChangesToSubject(services, subject, changes)),
    ),
    subscribeToEvent(events, 'recordsReloaded', () => {
      if (subject) {
        const source = findSource(services, subject.parentId);
        setSubject(source ? {...subject, source} : null);
      }
    }),
    appLifecycle.addListener(state => {
      isInBackground = state === 'background';
      if (subject) {
        presentSubject();
      }
    }),
    updateThrottle.cancel,
    () => cancelExpiry?.(),
  ]);
}
