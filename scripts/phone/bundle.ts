// Makes the release bundles and their Hermes bytecode as the native builds do, without an SDK.
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import {findStrays} from './strays';

const PLATFORMS = ['android', 'ios'];
const HERMES_FOLDERS: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_FOLDERS[process.platform]}/hermesc`;

function bytesAt(place: string): number {
  const stats = statSync(place);
  return stats.isDirectory()
    ? readdirSync(place).reduce(
        (sum, name) => sum + bytesAt(path.join(place, name)),
        0,
      )
    : stats.size;
}

function reportSize(label: string, place: string): void {
  const size = existsSync(place)
    ? `${(bytesAt(place) / 1e6).toFixed(2)} MB`
    : 'absent';
  console.log(label.padEnd(24) + size.padStart(10));
}

function sourcesOf(sourceMap: string): string[] {
  const {sources} = JSON.parse(readFileSync(sourceMap, 'utf8')) as {
    sources: string[];
  };
  // Metro's own prelude has a name and no path.
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

function bundle(platform: string): void {
  const folder = `build/${platform}`;
  const script = `${folder}/index.bundle`;
  const bytecode = `${folder}/index.hbc`;
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});

  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${script}`,
      `--sourcemap-output=${script}.map`,
      `--assets-dest=${folder}/assets`,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  const strays = findStrays(sourcesOf(`${script}.map`));
  if (strays.length > 0) {
    throw new Error(
      `The ${platform} bundle holds code that must not ship:\n${strays.join('\n')}`,
    );
  }
  execFileSync(
    HERMESC,
    ['-emit-binary', '-O', '-w', '-out', bytecode, script],
    {stdio: 'inherit'},
  );

  reportSize(`${platform} JavaScript`, script);
  reportSize(`${platform} bytecode`, bytecode);
  reportSize(`${platform} pictures`, `${folder}/assets`);
}

const asked = process.argv.slice(2);
if (asked.some(platform => !PLATFORMS.includes(platform))) {
  console.error('Usage: npm run bundle [-- android | ios]');
  process.exit(2);
}
for (const platform of asked.length > 0 ? asked : PLATFORMS) {
  bundle(platform);
}
reportSize('fonts', 'src/assets/generated/fonts');
reportSize(
  'icon font',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
);
reportSize('listener', 'speech/weights/listener.onnx');
reportSize('reciter', 'src/assets/reciter');
