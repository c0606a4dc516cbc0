/** The browser's entry: the same App as on the phone, with the browser's ports. */
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {startServices} from '../src/services/createServices';
import {createRehearsal} from './rehearsal/createRehearsal';

const rehearsal = createRehearsal();
window.rehearsal = rehearsal;

startServices(rehearsal.ports).then(({i18n}) => {
  const declareLanguage = () => (document.documentElement.lang = i18n.language);
  i18n.on('languageChanged', declareLanguage);
  declareLanguage();
});

// A phone has its fonts before the first frame, so the browser waits for them too.
Promise.allSettled([...document.fonts].map(font => font.load())).then(() => {
  createRoot(document.getElementById('app')!).render(
    <App ports={rehearsal.ports} />,
  );
});
