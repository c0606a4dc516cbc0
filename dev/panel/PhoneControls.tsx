import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {Conditions} from '../rehearsal/conditions';
import type {Rehearsal} from '../rehearsal/createRehearsal';
import {Choice, Tick} from './controls';

export function PhoneControls({
  rehearsal,
}: {
  rehearsal: Rehearsal;
}): ReactElement {
  const conditions = useStore(rehearsal.conditions);
  const {awake, settingsOpened, notifications} = useStore(
    rehearsal.phone.store,
  );

  const bound = <Name extends keyof Conditions>(name: Name) => ({
    value: conditions[name],
    onChange: (value: Conditions[Name]) =>
      rehearsal.conditions.setState({[name]: value}),
  });

  return (
    <>
      <Choice
        label="Microphone"
        {...bound('microphone')}
        options={[
          ['browser', 'Real'],
          ['quiet', 'Quiet'],
          ['busy', 'In a call'],
          ['denied', 'Denied'],
        ]}
      />
      {settingsOpened && (
        <p className="status" role="status">
          A phone would open its settings. Here, choose Real above and allow the
          microphone in the browser's address bar.
        </p>
      )}
      <Choice
        label="Network"
        {...bound('network')}
        options={[
          ['wifi', 'Wi-Fi'],
          ['cellular', 'Cellular'],
          ['offline', 'Offline'],
        ]}
      />
      <Choice
        label="Memory"
        value={conditions.memoryGb}
        onChange={memoryGb => rehearsal.restart({memoryGb})}
        options={[
          [3, '3 GB'],
          [3.6, '4 GB'],
          [8, '8 GB'],
        ]}
      />
      <div className="ticks">
        <Tick label="Charging" {...bound('charging')} />
        <Tick label="App in front" {...bound('foreground')} />
        <Tick
          label="Sampled to upload"
          value={conditions.sampled}
          onChange={sampled => rehearsal.restart({sampled})}
        />
      </div>
      <p>
        Changing the memory or the sample restarts the app.
        {awake && ' The app is keeping the screen awake.'}
      </p>
      {notifications.map(({notice, sessionId}) => (
        <button
          key={sessionId}
          className="act"
          dir="auto"
          onClick={() => rehearsal.phone.tapNotification(sessionId)}>
          <b>{notice.title}</b>
          <small>{notice.body}</small>
        </button>
      ))}
      <div className="ticks">
        <button onClick={() => rehearsal.restart({})}>
          Kill and reopen the app
        </button>
      </div>
    </>
  );
}
