import React from 'react';
import {useStore} from 'zustand';
import type {NotificationPermission} from '../../src/platform/notifier';
import type {DeviceStore} from '../deviceStore';

const DATE_TIME_FORMAT = new Intl.DateTimeFormat('en', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

interface Props {
  deviceStore: DeviceStore;
}

const PermissionSection: React.FC<Props> = ({deviceStore}) => {
  const permission = useStore(deviceStore, state => state.permission);
  const changePermission = (value: string): void => {
    deviceStore.setState({permission: value as NotificationPermission});
    deviceStore.emitEvent('systemSettingsReturn');
  };
  return (
    <section className="row">
      <h2>
        <label htmlFor="permission">Notification permission</label>
      </h2>
      <select
        id="permission"
        value={permission}
        onChange={event => changePermission(event.target.value)}>
        <option value="undetermined">Not asked</option>
        <option value="granted">Granted</option>
        <option value="denied">Denied</option>
      </select>
    </section>
  );
};

const LiveActivitySection: React.FC<Props> = ({deviceStore}) => {
  const activity = useStore(deviceStore, state => state.liveActivity);
  return (
    <section aria-label="Live Activity">
      <h2>Live Activity</h2>
      {activity ? (
        <>
          <div dir={activity.content.isRightToLeft ? 'rtl' : 'ltr'}>
            <div className="row">
              <strong>{activity.content.title}</strong>
              <strong>
                {activity.content.countText} {activity.content.targetText}
              </strong>
            </div>
            <progress value={activity.content.progress} />
            <p>{activity.content.subtitle}</p>
          </div>
          <small>
            {activity.hasEnded ? 'Ended' : 'Running'} · expires{' '}
            {DATE_TIME_FORMAT.format(activity.content.expiresAt)}
          </small>
        </>
      ) : (
        <small>None. Tap a counter to start one.</small>
      )}
    </section>
  );
};

const WidgetSection: React.FC<Props> = ({deviceStore}) => {
  const snapshot = useStore(deviceStore, state => state.widgetSnapshot);
  return (
    <section aria-label="Widget snapshot">
      <h2>Widget snapshot</h2>
      {snapshot ? (
        <ul dir={snapshot.isRightToLeft ? 'rtl' : 'ltr'}>
          {snapshot.entries.map(entry => (
            <li key={entry.date}>
              <div className="row">
                <strong>
                  {entry.totalText} {entry.goalText}
                </strong>
                <small>{entry.date}</small>
              </div>
              <progress value={entry.progress} />
              <p>
                {entry.statusText} · {entry.streakText}
              </p>
            </li>
          ))}
        </ul>
      ) : (
        <small>None written.</small>
      )}
    </section>
  );
};

const NoticeSection: React.FC<Props> = ({deviceStore}) => {
  const notices = useStore(deviceStore, state => state.notices);
  return (
    <section aria-label="Pending notices">
      <h2>Pending notices ({notices.length})</h2>
      {notices.length === 0 && <small>None. Turn on a reminder.</small>}
      <ul>
        {[...notices]
          .sort((first, second) => first.fireAt - second.fireAt)
          .map(notice => (
            <li key={notice.id}>
              <button
                onClick={() =>
                  deviceStore.emitEvent('noticePress', notice.url)
                }>
                <small>
                  {DATE_TIME_FORMAT.format(notice.fireAt)} · {notice.kind}
                </small>
                <strong dir="auto">{notice.title}</strong>
                <span dir="auto">{notice.body}</span>
              </button>
            </li>
          ))}
      </ul>
    </section>
  );
};

const DevicePanel: React.FC<Props> = ({deviceStore}) => (
  <>
    <header className="row">
      <h1>Outside the app</h1>
      <nav>
        <a href="?">Your data</a> · <a href="?sample=history">Sample history</a>
      </nav>
    </header>
    <PermissionSection deviceStore={deviceStore} />
    <LiveActivitySection deviceStore={deviceStore} />
    <WidgetSection deviceStore={deviceStore} />
    <NoticeSection deviceStore={deviceStore} />
  </>
);

export default DevicePanel;
