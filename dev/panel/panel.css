:root {
  color-scheme: dark;
  --ground: #0a1120;
  --surface: #141f34;
  --control: #202d46;
  --text: #e9e6dc;
  --muted: #a3aebf;
  --green: #6fd58a;
  background: var(--ground);
  color: var(--text);
  accent-color: var(--green);
  font:
    13px/18px Sora-Regular,
    ReadexPro-Regular,
    sans-serif;
}

body,
h1,
h2,
p {
  margin: 0;
}
h1,
h2,
b {
  font-family: Sora-SemiBold, ReadexPro-SemiBold, sans-serif;
  font-weight: normal;
  color: var(--text);
}
h1 {
  font-size: 20px;
  line-height: 26px;
}
h2 {
  font-size: 15px;
  margin-bottom: 2px;
}
p,
small {
  color: var(--muted);
  font-size: 12px;
}
a {
  color: var(--green);
}

#page {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px 40px;
  padding: 16px;
}

iframe {
  max-width: calc(100vw - 48px);
  max-height: max(568px, 100vh - 48px);
  border: 8px solid #2a3850;
  border-radius: 28px;
  box-shadow: 0 24px 64px #0008;
}

aside {
  display: grid;
  gap: 12px;
  width: min(440px, 100%);
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
}
section {
  display: grid;
  gap: 6px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}

button,
.act,
.choice label {
  position: relative;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
:is(button, .act, .choice label):hover {
  filter: brightness(1.25);
}
:is(.act, .choice label):has(:focus-visible) {
  outline: 2px solid var(--green);
}
:is(.act, .choice) input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.act {
  display: grid;
  text-align: start;
}
.choice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
}
.choice span {
  width: 84px;
  color: var(--muted);
}
.choice label {
  flex: auto;
  text-align: center;
}
.choice label:has(:checked) {
  background: #2e7d32;
  color: #fff;
}
.ticks {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
}
.tick {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 28px;
}

.status,
.problem {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  padding: 8px 12px;
  border-radius: 8px;
  background: #16362f;
  color: var(--text);
  overflow-wrap: anywhere;
}
.status p {
  width: 100%;
}
.status progress {
  flex: 1;
}
.problem {
  background: #3d232c;
  color: #ff8a80;
}

@media (min-width: 960px) {
  iframe[width='390'] {
    position: sticky;
    top: 16px;
  }
}

/* On a phone's own browser the app fills the screen, and the panel lies below it. */
@media (max-width: 500px), (max-height: 500px) {
  #page {
    padding: 0;
  }
  iframe {
    width: 100vw;
    height: 100dvh;
    max-width: none;
    max-height: none;
    border: 0;
    border-radius: 0;
  }
}
