/** The rehearsal page: the app in a phone-sized frame, beside the panel that plays to it. */
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import mark from '../../src/assets/mark.svg?url';
import type {Rehearsal} from '../rehearsal/createRehearsal';
import {Choice} from './controls';
import {PhoneControls} from './PhoneControls';
import {SoundControls} from './SoundControls';

const SIZES = {small: [320, 568], phone: [390, 844], tablet: [768, 1024]};

function RehearsalPage(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [rehearsal, setRehearsal] = useState<Rehearsal>();
  const [size, setSize] = useState<keyof typeof SIZES>('phone');
  const [held, setHeld] = useState<'portrait' | 'landscape'>('portrait');
  const [width, height] =
    held === 'portrait' ? SIZES[size] : SIZES[size].toReversed();

  useEffect(() => {
    function obeySettings(): void {
      const orientation =
        rehearsal?.phone.store.getState().orientation ?? 'auto';
      if (orientation !== 'auto' && orientation !== held) {
        setHeld(orientation);
      }
    }
    obeySettings();
    return rehearsal?.phone.store.subscribe(obeySettings);
  }, [rehearsal, held]);

  return (
    <>
      <link rel="icon" href={mark} />
      <iframe
        ref={frame}
        title="Masma"
        src="./app.html"
        allow="microphone; autoplay; screen-wake-lock"
        width={width}
        height={height}
        onLoad={() => setRehearsal(frame.current?.contentWindow?.rehearsal)}
      />
      <aside aria-label="Rehearsal">
        <header>
          <img src={mark} alt="" width={44} height={44} />
          <div>
            <h1>Rehearsal</h1>
            <p>
              Not part of the phone app.{' '}
              <a href="./app.html">Open the app alone</a>
            </p>
          </div>
        </header>
        {rehearsal && <SoundControls rehearsal={rehearsal} />}
        <section>
          <h2>The phone</h2>
          <Choice
            label="Screen"
            value={size}
            onChange={setSize}
            options={[
              ['small', 'Small'],
              ['phone', 'Usual'],
              ['tablet', 'Tablet'],
            ]}
          />
          <Choice
            label="Held"
            value={held}
            onChange={setHeld}
            options={[
              ['portrait', 'Upright'],
              ['landscape', 'On its side'],
            ]}
          />
          {rehearsal && <PhoneControls rehearsal={rehearsal} />}
        </section>
      </aside>
    </>
  );
}

createRoot(document.getElementById('page')!).render(<RehearsalPage />);
