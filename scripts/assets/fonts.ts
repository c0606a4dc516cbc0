import {readFileSync} from 'node:fs';
import {packageFile, writeGenerated} from './files';

const HAFS_FILE = 'react-quran/dist/fonts/uthmanic_hafs.ttf';

/** Each is named by its PostScript name, so that one fontFamily finds it on both phones. */
const FONT_FILES = {
  'kfgqpchafsuthmanicscript-Reg': HAFS_FILE,
  'Sora-Regular': '@expo-google-fonts/sora/400Regular/Sora_400Regular.ttf',
  'Sora-SemiBold': '@expo-google-fonts/sora/600SemiBold/Sora_600SemiBold.ttf',
  'Sora-Bold': '@expo-google-fonts/sora/700Bold/Sora_700Bold.ttf',
  'ReadexPro-Regular':
    '@expo-google-fonts/readex-pro/400Regular/ReadexPro_400Regular.ttf',
  'ReadexPro-SemiBold':
    '@expo-google-fonts/readex-pro/600SemiBold/ReadexPro_600SemiBold.ttf',
  'ReadexPro-Bold':
    '@expo-google-fonts/readex-pro/700Bold/ReadexPro_700Bold.ttf',
};

/** Copies the fonts byte for byte: the Hafs font's licence allows no change. */
export function copyFonts(): void {
  for (const [name, file] of Object.entries(FONT_FILES)) {
    writeGenerated(`fonts/${name}.ttf`, readFileSync(packageFile(file)));
  }
}

/** Gives the width of a text in the Hafs font, in ems, and refuses one that the font can't draw. */
export async function loadRuler(): Promise<(text: string) => number> {
  const harfbuzz = await import('harfbuzzjs');
  const bytes = new Uint8Array(readFileSync(packageFile(HAFS_FILE)));
  const face = new harfbuzz.Face(new harfbuzz.Blob(bytes.buffer));
  const font = new harfbuzz.Font(face);
  const buffer = new harfbuzz.Buffer();
  const widths = new Map<string, number>();

  function shape(text: string): number {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);
    if (buffer.getGlyphInfos().some(glyph => glyph.codepoint === 0)) {
      throw new Error(`The Hafs font lacks a glyph for "${text}".`);
    }
    const width =
      buffer
        .getGlyphPositions()
        .reduce((sum, glyph) => sum + glyph.xAdvance, 0) / face.upem;
    widths.set(text, width);
    return width;
  }

  return text => widths.get(text) ?? shape(text);
}
