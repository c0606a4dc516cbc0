import {useMemo, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {FormatsContext, LanguageContext} from '../i18n';
import {createFormats} from '../i18n/formats';
import {ThemeContext, THEMES} from '../theme';
import {useServices, useSetting} from './ServicesContext';

/** Hands down the theme and the language that Settings names. */
export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {i18n, device} = useServices();
  const language = useSetting('language') ?? device.language;
  const theme = THEMES[useSetting('theme')];
  const formats = useMemo(
    () => createFormats(i18n.getFixedT(language), language),
    [i18n, language],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>
        <FormatsContext value={formats}>
          <ThemeContext value={theme}>{children}</ThemeContext>
        </FormatsContext>
      </LanguageContext>
    </I18nextProvider>
  );
}
