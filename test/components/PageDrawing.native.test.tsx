import 'react-native-gesture-handler/jestSetup';
import {act, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Line} from 'react-native-svg';
import {fitPage} from '../../src/components/MushafPage/geometry';
import * as ink from '../../src/components/MushafPage/Ink';
import {PageDrawing} from '../../src/components/MushafPage/PageDrawing';
import * as spoken from '../../src/components/MushafPage/Spoken';
import {FormatsContext} from '../../src/i18n';
import {createI18n} from '../../src/i18n/createI18n';
import {createFormats} from '../../src/i18n/formats';
import {getPageOutline} from '../../src/model/quran';
import {createMarks} from '../../src/stores/marks';

const i18n = createI18n('en');
const formats = createFormats(i18n.t, 'en');
const geometry = fitPage(604, {width: 390, height: 700});
const {firstWord} = getPageOutline(604);

const page = props => (
  <I18nextProvider i18n={i18n}>
    <FormatsContext value={formats}>
      <PageDrawing geometry={geometry} {...props} />
    </FormatsContext>
  </I18nextProvider>
);

const drawn = testID =>
  screen.queryAllByTestId(testID, {includeHiddenElements: true});
const saidOfFirstAyah = () =>
  screen
    .getAllByLabelText(/^Ayah 1/)[0]
    .props['aria-label'].replace(/\p{M}/gu, '');

const nextFrame = () => act(() => jest.runOnlyPendingTimers());

function draw(props) {
  render(page(props));
  nextFrame();
}

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

test('a green word redraws that word alone, and its wash none', () => {
  const inks = jest.spyOn(ink, 'Ink');
  const labels = jest.spyOn(spoken, 'Spoken');
  const marks = createMarks();
  draw({marks});
  jest.clearAllMocks();

  // The last of its ayah, so its marker listens to it too.
  act(() => marks.set(firstWord + 3, 'green'));
  screen.rerender(page({marks, current: firstWord + 4}));
  expect(inks.mock.calls.map(([props]) => props.testID)).toEqual([
    `word:${firstWord + 3}:green`,
  ]);
  expect(labels).not.toHaveBeenCalled();
  expect(drawn('current-word')).toHaveLength(1);

  act(() => marks.set(firstWord + 3, 'plain'));
  expect(drawn(/:green$/)).toEqual([]);
});

test('red, amber and grey each have a line of their own, and are named aloud', () => {
  draw({
    marks: createMarks(
      word => ['green', 'red', 'amber', 'grey'][word - firstWord] ?? 'plain',
    ),
  });
  const dashes = screen
    .UNSAFE_getAllByType(Line)
    .map(line => String(line.props.strokeDasharray));
  expect([dashes.length, new Set(dashes).size]).toEqual([2, 2]);
  expect(
    screen.getAllByTestId('solid-underline', {includeHiddenElements: true}),
  ).toHaveLength(1);
  expect(saidOfFirstAyah()).toBe(
    'Ayah 1 · قل هو (mistake) الله (hinted) أحد (unclear)',
  );
});

test('hidden words are neither drawn nor said, and their markers stay', () => {
  const marks = createMarks(() => 'hidden');
  draw({marks});
  expect(drawn(/^word:/).flatMap(word => word.children)).toEqual([]);
  expect(drawn(/^marker:\d+:plain/)).toHaveLength(15);
  expect(saidOfFirstAyah()).toBe('Ayah 1 · 4 hidden words');

  act(() => marks.set(firstWord, 'green'));
  expect(saidOfFirstAyah()).toBe('Ayah 1 · قل · 3 hidden words');
});

test('a page drawn ahead takes a line a frame, and never loses one', () => {
  render(page({linesPerFrame: 1}));
  for (let frame = 0; frame < 4; frame++) {
    act(() => jest.runOnlyPendingTimers());
  }
  expect(drawn(/^word:/)).toHaveLength(15);

  screen.rerender(page({linesPerFrame: Infinity}));
  screen.rerender(page({linesPerFrame: 1}));
  expect(drawn(/^word:/)).toHaveLength(58);
});
