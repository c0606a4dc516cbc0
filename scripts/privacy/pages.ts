import {resolve} from 'node:path';
import {resources} from '../../src/i18n/resources';

const NOTE =
  '<!-- Made by `npm run privacy` from the text in the app: src/i18n/*/about.ts. -->';

function paragraphsOf({privacy}: typeof resources.en.about): string[] {
  const parts = Object.values(privacy.parts).flatMap(({title, body}) => [
    `## ${title}`,
    body,
  ]);
  return [`# ${privacy.title}`, privacy.summary, ...parts];
}

function page(
  name: string,
  paragraphs: string[],
): {path: string; text: string} {
  return {
    path: resolve(__dirname, '../../docs', name),
    text: `${[NOTE, ...paragraphs].join('\n\n')}\n`,
  };
}

/** The privacy policy as the app shows it, for a store's listing to link to. */
export const PRIVACY_PAGES = [
  page('privacy.md', paragraphsOf(resources.en.about)),
  page('privacy.ar.md', [
    '<div dir="rtl" lang="ar">',
    ...paragraphsOf(resources.ar.about),
    '</div>',
  ]),
];
