import type {i18n as I18n} from 'i18next';
import {createFormats} from '../../i18n/formats';
import type {Language} from '../../i18n/languages';
import type {RecitationSession} from '../../model/memorisation/session';
import type {Notice} from '../../ports/Background';

/** What the system says of a session's check, while it runs and once it has ended. */
export function noticeOf(i18n: I18n, session: RecitationSession): Notice {
  const format = createFormats(i18n.t, i18n.language as Language);
  const {state, checked, score} = session;
  const passage = format.passage(session);
  if (state !== 'final') {
    return {title: i18n.t('recite:notice.checking'), body: passage};
  }
  return {
    title: i18n.t(checked ? 'recite:notice.complete' : 'recite:notice.failed'),
    body: format.facts(passage, score !== null && format.percent(score)),
  };
}
