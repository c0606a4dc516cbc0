import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Actions} from '../components/Certificate/Actions';
import {NoScoreCard} from '../components/Certificate/NoScoreCard';
import {Particulars} from '../components/Certificate/Particulars';
import {ScoreCard} from '../components/Certificate/ScoreCard';
import {
  Banner,
  HeroScreen,
  Row,
  ScrollScreen,
  Section,
} from '../components/common';
import {MushafExcerpt} from '../components/MushafPage';
import {UnsavedBanner} from '../components/Record/StorageBanner';
import {Unopened} from '../components/Record/Unopened';
import {useSession} from '../hooks/useSession';
import {useFormat} from '../i18n';
import {isMistake} from '../model/memorisation/mistakes';
import {rangeOf} from '../model/memorisation/range';
import {summarise} from '../model/memorisation/score';
import type {RecitationSession} from '../model/memorisation/session';
import {ayahOfWord, pageOfWord, type WordId} from '../model/quran';
import type {StackScreenProps} from '../navigation/routes';
import {createMarks} from '../stores/marks';

type Props = StackScreenProps<'Certificate'>;

function pagesBetween(from: WordId, to: WordId): number[] {
  const first = pageOfWord(from);
  return Array.from({length: pageOfWord(to) - first + 1}, (_, i) => first + i);
}

export function CertificateScreen(props: Props): ReactElement {
  const {t} = useTranslation('recite');
  const session = useSession('recitation', props.route.params.id);
  return session ? (
    <Certificate {...props} session={session} />
  ) : (
    <ScrollScreen title={t('certificate.title')}>
      <Unopened session={session} />
    </ScrollScreen>
  );
}

function Certificate({
  navigation,
  session,
}: Props & {session: RecitationSession}): ReactElement {
  const {t} = useTranslation(['recite', 'common']);
  const format = useFormat();
  const {id, results, score, startedAt, strictness, seconds} = session;
  const {first} = rangeOf(session);
  const summary = useMemo(() => summarise(session), [session]);
  const marks = useMemo(
    () => createMarks(word => results[word - first]?.status ?? 'faint'),
    [results, first],
  );
  const {reached, complete, total, counts, noScore} = summary;
  const pages = reached === null ? [] : pagesBetween(first, reached);

  function openWord(word: WordId): void {
    const result = results[word - first];
    if (result) {
      const through = isMistake(result) ? 'mistakes' : 'words';
      navigation.navigate('MistakeReview', {id, word, through});
    }
  }

  const excerpt = (page: number): ReactElement => (
    <MushafExcerpt
      key={page}
      page={page}
      from={first}
      to={reached ?? first}
      marks={marks}
      onPressWord={openWord}
    />
  );
  // Several pages come last, where they hide nothing, and are drawn as they are scrolled to.
  const [single, several] = pages.length > 1 ? [[], pages] : [pages, []];
  const drawListed = (page: number): ReactElement => (
    <Section title={t('common:page', {page})}>{excerpt(page)}</Section>
  );
  const subtitle = [
    format.facts(format.passage(session), t(`strictness.${strictness}`)),
    format.facts(format.day(startedAt), format.duration(seconds)),
  ];
  return (
    <HeroScreen
      back
      title={t('certificate.title')}
      subtitle={subtitle.join('\n')}
      time={startedAt}
      lead={
        noScore ? (
          <NoScoreCard session={session} cause={noScore} />
        ) : (
          <ScoreCard session={session} score={score ?? 0} counts={counts} />
        )
      }
      list={{items: several, keyOf: String, render: drawListed, heavy: true}}
      footer={<Actions session={session} />}>
      <UnsavedBanner />
      {session.recovered && (
        <Banner
          tone="info"
          icon="backup-restore"
          message={t('certificate.recovered')}
        />
      )}
      {reached !== null && !complete && (
        <Row
          accessible
          icon="flag-outline"
          tone="info"
          title={t('certificate.reached', {
            ayah: format.cite(ayahOfWord(reached)),
          })}
          detail={t('certificate.reachedHelp', {judged: results.length, total})}
        />
      )}
      {single.map(excerpt)}
      {reached !== null && <Particulars session={session} />}
    </HeroScreen>
  );
}
