/** Names by which some surahs are also known, and spellings too far from ours to be found by sound. */
export const OTHER_SURAH_NAMES: Record<number, string[] | undefined> = {
  1: ['Al-Hamd', 'الحمد', 'أم الكتاب', 'فاتحة الكتاب'],
  9: ["Bara'ah", 'براءة'],
  17: ["Bani Isra'il", 'بني إسرائيل'],
  36: ['ياسين', 'يسين'],
  38: ['صاد'],
  40: ["Al-Mu'min", 'المؤمن'],
  41: ['Ha-Mim Sajdah', 'حم السجدة'],
  47: ['Al-Qital', 'القتال'],
  48: ['Al-Fatah'],
  50: ['قاف'],
  62: ["Al-Jum'a"],
  67: ['Tabarak', 'تبارك'],
  68: ['Nun', 'نون'],
  76: ['Ad-Dahr', 'الدهر'],
  78: ['Amma', 'عم'],
  93: ['Ad-Dhuha'],
  94: ['Al-Inshirah', 'Alam Nashrah', 'الانشراح', 'ألم نشرح'],
  96: ['Iqra', 'اقرأ'],
  99: ['Az-Zilzal', 'الزلزال'],
  103: ['Al-Asar'],
  111: ['Al-Lahab', 'Tabbat', 'اللهب', 'تبت'],
  112: ['At-Tawhid', 'التوحيد'],
};

export const AYAT_AL_KURSI = {
  surah: 2,
  ayah: 255,
  names: ['Ayat al-Kursi', 'Ayatul Kursi', 'Al-Kursi', 'آية الكرسي', 'الكرسي'],
};

/** Each juz by its opening words, as schools call it, and as this edition begins it where that differs. */
const JUZ_OPENINGS = [
  ['Alif Lam Mim', 'الم'],
  ['Sayaqul', 'سيقول'],
  ['Tilka r-Rusul', 'تلك الرسل'],
  ['Lan Tanalu', 'لن تنالوا', 'كل الطعام'],
  ['Wal-Muhsanat', 'والمحصنات'],
  ['La Yuhibbu llah', 'لا يحب الله'],
  ["Wa Idha Sami'u", 'وإذا سمعوا', 'لتجدن'],
  ['Wa Law Annana', 'ولو أننا'],
  ["Qala l-Mala'u", 'قال الملأ'],
  ["Wa'lamu", 'واعلموا'],
  ["Ya'tadhirun", 'يعتذرون', 'إنما السبيل'],
  ['Wa Ma Min Dabbah', 'وما من دابة'],
  ["Wa Ma Ubarri'u", 'وما أبرئ'],
  ['Rubama', 'ربما'],
  ['Subhana lladhi', 'سبحان الذي'],
  ['Qala Alam', 'قال ألم'],
  ['Iqtaraba', 'اقترب'],
  ['Qad Aflaha', 'قد أفلح'],
  ['Wa Qala lladhina', 'وقال الذين'],
  ['Amman Khalaq', 'أمن خلق', 'فما كان'],
  ['Utlu Ma Uhiya', 'اتل ما أوحي', 'ولا تجادلوا'],
  ['Wa Man Yaqnut', 'ومن يقنت'],
  ['Wa Ma Liya', 'وما لي', 'وما أنزلنا', 'Ya-Sin', 'يس'],
  ['Fa Man Azlam', 'فمن أظلم'],
  ['Ilayhi Yuraddu', 'إليه يرد'],
  ['Ha-Mim', 'حم', 'Al-Ahqaf', 'الأحقاف'],
  ['Qala Fa Ma Khatbukum', 'قال فما خطبكم', 'Adh-Dhariyat', 'الذاريات'],
  ["Qad Sami'a", 'قد سمع'],
  ['Tabarak', 'تبارك'],
  ['Amma', 'عم'],
];

const ORDINALS =
  'الحادي الثاني الثالث الرابع الخامس السادس السابع الثامن التاسع'.split(' ');
const ROUND_ORDINALS: Record<number, string | undefined> = {
  1: 'الأول',
  10: 'العاشر',
  20: 'العشرون',
  30: 'الثلاثون',
};

/** As the printed mushaf heads its pages: الجزء الثاني عشر. */
function ordinal(juz: number): string {
  const tens = ['', ' عشر', ' والعشرون'][Math.floor(juz / 10)];
  return ROUND_ORDINALS[juz] ?? ORDINALS[(juz % 10) - 1] + tens;
}

export const JUZ_NAMES: string[][] = JUZ_OPENINGS.map((names, index) => [
  ...names,
  ordinal(index + 1),
]);
