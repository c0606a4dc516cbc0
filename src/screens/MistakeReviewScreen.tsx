import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ScrollScreen} from '../components/common';
import {StepBar} from '../components/Review/StepBar';
import {Unopened} from '../components/Record/Unopened';
import {WordReview} from '../components/Review/WordReview';
import {useServices} from '../contexts';
import {useSession} from '../hooks/useSession';
import {
  isMistake,
  rankMistakes,
  type RepeatedMistake,
} from '../model/memorisation/mistakes';
import type {WordResult} from '../model/memorisation/result';
import type {WordId} from '../model/quran';
import type {StackScreenProps} from '../navigation/routes';

const SELECTIONS = {
  mistakes: isMistake,
  notes: (result: WordResult) => result.tajweedNotes.length > 0,
  words: () => true,
};

export function MistakeReviewScreen({
  route,
}: StackScreenProps<'MistakeReview'>): ReactElement {
  const {id, word, through = 'mistakes'} = route.params ?? {};
  return id === undefined ? (
    <AllSessions />
  ) : (
    <OneSession id={id} first={word} through={through} />
  );
}

interface OneSessionProps {
  id: string;
  first: WordId | undefined;
  through: keyof typeof SELECTIONS;
}

function OneSession({id, first, through}: OneSessionProps): ReactElement {
  const session = useSession('recitation', id);
  const [word, setWord] = useState(first);
  // The word in view keeps its place, though the second pass may just have cleared it.
  const steps = useMemo(
    () =>
      session?.results.filter(
        result => result.wordId === word || SELECTIONS[through](result),
      ) ?? [],
    [session, word, through],
  );
  if (!session) {
    return <NotReady session={session} />;
  }
  if (steps.length === 0) {
    return <NoMistakes />;
  }
  const index = Math.max(
    0,
    steps.findIndex(({wordId}) => wordId === word),
  );
  const goTo = (to: number): void => setWord(steps[to].wordId);
  if (word === undefined) {
    goTo(0);
  }
  return (
    <WordReview
      key={word}
      session={session}
      result={steps[index]}
      step={{index, count: steps.length, goTo}}
    />
  );
}

/** The order is fixed on opening, so that nothing moves under the student. */
function AllSessions(): ReactElement {
  const {records} = useServices();
  const [mistakes, setMistakes] = useState<RepeatedMistake[]>();
  useEffect(() => {
    records.entries('recitation').then(rankMistakes).then(setMistakes);
  }, [records]);
  if (!mistakes) {
    return <NotReady session={undefined} />;
  }
  return mistakes.length > 0 ? <Ranked mistakes={mistakes} /> : <NoMistakes />;
}

function Ranked({mistakes}: {mistakes: RepeatedMistake[]}): ReactElement {
  const [index, goTo] = useState(0);
  const {word, count, sessionId} = mistakes[index];
  const session = useSession('recitation', sessionId);
  const result = session?.results.find(({wordId}) => wordId === word);
  const step = {index, count: mistakes.length, goTo};
  return session && result ? (
    <WordReview
      key={word}
      session={session}
      result={result}
      step={step}
      repeats={count}
    />
  ) : (
    <NotReady session={session && null} footer={<StepBar step={step} />} />
  );
}

function NotReady({
  session,
  footer,
}: {
  session: null | undefined;
  footer?: ReactElement;
}): ReactElement {
  const {t} = useTranslation('recite');
  return (
    <ScrollScreen title={t('review.title')} footer={footer}>
      <Unopened session={session} />
    </ScrollScreen>
  );
}

function NoMistakes(): ReactElement {
  const {t} = useTranslation(['recite', 'record']);
  return (
    <ScrollScreen title={t('review.title')}>
      <EmptyState
        icon="check-bold"
        title={t('record:review.none')}
        message={t('record:review.noneHelp')}
      />
    </ScrollScreen>
  );
}
