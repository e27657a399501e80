import { useSyncExternalStore } from 'react';

import { describeActivity } from '../activityNotices';

const RECENT_ACTIVITY_COUNT = 4;
const PERMISSION_LABELS = {
  camera: 'Camera',
  microphone: 'Microphone',
  photos: 'Photos',
  notifications: 'Notifications',
};

function Switch({ label, isOn, onChange }) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

function Section({ title, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function DevPanel({ controls, isDark, onDarkChange, onRestart }) {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  const recentActivity = state.activity
    .map(describeActivity)
    .filter(Boolean)
    .slice(-RECENT_ACTIVITY_COUNT)
    .reverse();

  return (
    <aside className="dev-panel">
      <Section title="Chalkline preview">
        <p>
          Sign in as <b>sam@alderfloor.example</b>, or with a new address.
          Codes, proposals and receipts arrive in the{' '}
          <a href="/dev/inbox" target="_blank" rel="noreferrer">
            inbox
          </a>
          . Bank debits and refunds are settled at the{' '}
          <a href="/dev/processor/" target="_blank" rel="noreferrer">
            test processor
          </a>
          .
        </p>
      </Section>
      <Section title="Phone">
        <Switch
          label="Airplane mode"
          isOn={!state.isOnline}
          onChange={isOn => controls.setOnline(!isOn)}
        />
        <Switch label="Dark mode" isOn={isDark} onChange={onDarkChange} />
        <Switch
          label="200% text"
          isOn={state.fontScale === 2}
          onChange={isOn => controls.setFontScale(isOn ? 2 : 1)}
        />
        <Switch
          label="Depth sensor"
          isOn={state.hasDepthSensor}
          onChange={controls.setDepthSensor}
        />
        <Switch
          label="Record from this computer"
          isOn={state.usesMicrophone}
          onChange={controls.setMicrophoneUse}
        />
        <div className="actions">
          <button onClick={onRestart}>Restart app</button>
          <button onClick={controls.interruptRecording}>Incoming call</button>
        </div>
      </Section>
      <Section title="Permissions allowed">
        {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
          <Switch
            key={name}
            label={label}
            isOn={state.permissions[name] !== 'denied'}
            onChange={isOn =>
              controls.setPermission(name, isOn ? 'granted' : 'denied')
            }
          />
        ))}
      </Section>
      {state.reminders.length > 0 && (
        <Section title="Scheduled reminders">
          {state.reminders.map(({ id, title, timestamp }) => (
            <button
              key={id}
              className="reminder"
              onClick={() => controls.tapReminder(id)}
            >
              {title} <time>{new Date(timestamp).toLocaleDateString()}</time>
            </button>
          ))}
        </Section>
      )}
      {recentActivity.length > 0 && (
        <Section title="Other apps">
          {recentActivity.map((description, index) => (
            <p key={index}>{description}</p>
          ))}
        </Section>
      )}
    </aside>
  );
}
