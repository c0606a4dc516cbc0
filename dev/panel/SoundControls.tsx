import {useState, type ChangeEvent, type ReactElement} from 'react';
import {useStore} from 'zustand';
import type {Rehearsal} from '../rehearsal/createRehearsal';
import {SCRIPTS} from '../rehearsal/scripts';
import type {Stage} from '../rehearsal/Stage';
import {Choice, Tick} from './controls';

function NowPlaying({stage}: {stage: Stage}): ReactElement {
  const {playing, listening} = useStore(stage.store);
  if (!playing) {
    return (
      <p className="status" role="status">
        {listening
          ? 'The app is listening. Recite, or play something to it.'
          : 'Start listening or reciting in the app. Then recite, or play something to it.'}
      </p>
    );
  }
  return (
    <div className="status">
      <p role="status">
        {listening ? 'Playing' : 'Waiting for the app to listen'}:{' '}
        <b>{playing.name}</b>
      </p>
      <progress
        aria-label="Played"
        value={playing.seconds}
        max={playing.length}
      />
      <button onClick={() => stage.stop()}>Stop playing</button>
    </div>
  );
}

export function SoundControls({
  rehearsal,
}: {
  rehearsal: Rehearsal;
}): ReactElement {
  const {store} = rehearsal.stage;
  const speed = useStore(store, state => state.speed);
  const aloud = useStore(store, state => state.aloud);
  const [problems, setProblems] = useState<string[]>([]);

  function playFiles({target}: ChangeEvent<HTMLInputElement>): void {
    const files = [...(target.files ?? [])].sort((a, b) =>
      a.name.localeCompare(b.name, 'en', {numeric: true}),
    );
    // Emptied, so that the same files can be chosen again.
    target.value = '';
    setProblems([]);
    rehearsal.playFiles(files, problem =>
      setProblems(others => [...others, problem]),
    );
  }

  return (
    <section>
      <h2>Play into the microphone</h2>
      <NowPlaying stage={rehearsal.stage} />
      <label className="act">
        <b>Recordings from disk…</b>
        <small>
          mp3, m4a, wav or opus, in name order. The real model listens.
        </small>
        <input
          type="file"
          multiple
          accept="audio/*,.opus,.m4a"
          onChange={playFiles}
        />
      </label>
      {problems.map(problem => (
        <p key={problem} className="problem" role="alert">
          {problem}
        </p>
      ))}
      {SCRIPTS.map(({name, use, frames}) => (
        <button
          key={name}
          className="act"
          onClick={() => rehearsal.playScript(name, frames())}>
          <b>{name}</b>
          <small>{use}</small>
        </button>
      ))}
      <p>Scripts make no sound and bypass the model.</p>
      <Choice
        label="Speed"
        value={speed}
        onChange={value => store.setState({speed: value})}
        options={[
          [1, 'Real time'],
          [2, '2×'],
          [4, '4×'],
          [Infinity, 'Fastest'],
        ]}
      />
      <Tick
        label="Play recordings aloud too, in real time"
        value={aloud}
        onChange={value => store.setState({aloud: value})}
      />
    </section>
  );
}
