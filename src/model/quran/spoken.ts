const EVERYDAY_SPELLING: [RegExp, string][] = [
  [/[\u0627\u0648\u064a]\u0652/g, ''], // a silent letter
  [/\u06e1/g, '\u0652'], // sukun
  [/\u0657|\u064e\u06e2/g, '\u064b'], // tanween
  [/\u065e|\u064f\u06e2/g, '\u064c'],
  [/\u0656|\u0650\u06ed/g, '\u064d'],
  [/\u0671|[\u0648\u0649]?\u0670/g, '\u0627'], // the joining alif and the small one
  [/\u0623\u0653/g, '\u0622'],
  [/\u0640([\u064b-\u0652]*)\u0654/g, '\u0621$1'], // a hamza with no seat
  [/\u06e5/g, '\u0648'], // the small waw and ya
  [/[\u06e6\u06e7]/g, '\u064a'],
  [/[\u0640\u0653\u06d6-\u06ed]/g, ''], // marks of length and pause
];

/** The text in everyday letters, for a screen reader's voice, which can't read the Hafs font's encoding. Never shown. */
export function spokenText(text: string): string {
  return EVERYDAY_SPELLING.reduce(
    (result, [from, to]) => result.replace(from, to),
    text,
  );
}
