import {indexButton} from '../mushafPage';
import {tap, type Tour} from './tour';

export const firstLaunch: Tour = {
  name: 'the first launch, the mushaf and Settings',
  launch: {consent: 'unasked', settings: {translation: true}},
  async walk({app, page, t, see}) {
    await see('consent', t('settings:consent.title'));
    await app.press(t('about:privacy.title'));
    await see('privacy', t('about:privacy.summary'));
    await app.press(t('back'));
    await app.press(t('settings:consent.decline'));
    await see('mushaf', t('tabs.Mushaf'));

    await indexButton(page).click();
    await see('surahs', t('mushaf:index.surahs'));
    await tap(page, t('mushaf:index.juzs'), 'radio');
    await see('juzs', t('juz', {juz: 2}));
    await page.getByRole('searchbox').fill('605');
    await see('no match', t('noMatch'));
    await page.getByRole('searchbox').fill('18');
    await see('found', t('page', {page: 18}));
    await page.keyboard.press('Enter');
    await app.press(t('mushaf:meanings.title'));
    await see('meanings', t('mushaf:meanings.credit'));

    await app.tab('Prayer');
    await see('no prayers', t('prayer:guide.title'));
    await app.tab('Record');
    await see('empty record', t('record:empty'));

    await app.press(t('settings'));
    await see('settings', t('settings:appearance'));
    await tap(page, t('sharing:share.title'), 'switch');
    await see('agreeing', t('sharing:share.confirmTitle'));
    await app.press(t('sharing:share.confirm'));
    await page.evaluate(() => (window.rehearsal.uploads.behaviour = 'fail'));
    await tap(page, t('sharing:deletion.title'));
    await see('deleting what was sent', t('sharing:deletion.confirmTitle'));
    await app.press(t('delete'));
    await see('not deleted', t('sharing:deletion.failedTitle'));
    await tap(page, t('settings:help.title'));
    await see('help', t('settings:help.statusesTitle'));
    await app.press(t('back'));
    await tap(page, t('about:title'));

    await see('about', t('about:credits.parts.voices.body'));
  },
};
