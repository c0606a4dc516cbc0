import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, Section} from '../common';

const STEPS = [
  ['lay', 'cellphone'],
  ['follow', 'book-open-page-variant-outline'],
  ['review', 'format-list-checks'],
] as const;

/** The three steps of following a prayer. */
export function Guide({title}: {title: string}): ReactElement {
  const {t} = useTranslation('prayer');
  return (
    <Section title={title}>
      {STEPS.map(([step, icon]) => (
        <Row
          key={step}
          icon={icon}
          title={t(`guide.${step}.title`)}
          detail={t(`guide.${step}.detail`)}
        />
      ))}
    </Section>
  );
}
