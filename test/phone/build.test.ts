import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {dependencies} from '../../package.json';
import {findStrays} from '../../scripts/phone/strays';

const node = (args: string[], env = {}) =>
  execFileSync(process.execPath, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    env: {...process.env, ...env},
  });

const libraries = Object.keys(dependencies).filter(
  name => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
);

it('autolinks every native library on both phones, and no other', () => {
  const config = JSON.parse(
    node(['node_modules/react-native/cli.js', 'config']),
  );
  expect(config.project.android.applicationId).toBe('app.masma');
  for (const platform of ['android', 'ios']) {
    const linked = Object.keys(config.dependencies).filter(
      name => config.dependencies[name].platforms[platform],
    );
    expect(linked.sort()).toEqual(libraries.sort());
  }
});

it('generates the native interfaces of every library that declares them', () => {
  const folder = mkdtempSync(join(tmpdir(), 'masma-codegen-'));
  const script =
    'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  node([script, '--path=.', '--targetPlatform=all', `--outputPath=${folder}`]);
  const generated = readdirSync(folder, {recursive: true}) as string[];
  rmSync(folder, {recursive: true});

  const specs = libraries
    .map(
      name =>
        JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'))
          .codegenConfig,
    )
    .filter(spec => spec && !spec.includesGeneratedCode);
  expect(specs.length).toBeGreaterThan(10);
  for (const platform of ['android', 'ios']) {
    const files = generated
      .filter(file => file.includes(`${platform}/`))
      .join();
    expect(
      specs.map(({name}) => name).filter(name => !files.includes(name)),
    ).toEqual([]);
  }
});

describe('the backend’s address in a release', () => {
  const compileEntry = (address: string) =>
    node(['-p', 'require("@babel/core").transformFileSync("index.js").code'], {
      BABEL_ENV: 'production',
      MASMA_BACKEND_URL: address,
    });

  it('is written into the code', () => {
    expect(compileEntry('https://example.org/masma')).toContain(
      '"https://example.org/masma"',
    );
  });

  it('must be HTTPS', () => {
    expect(() => compileEntry('http://localhost:3000')).toThrow(
      /must be like https/,
    );
  });
});

it('tells the code that ships from the code that must not', () => {
  const shipped = [
    'index.js',
    'src/ports/index.ts',
    'server/client/index.ts',
    'node_modules/react-native/src/private/devsupport/dev/menu.js',
  ];
  const strays = [
    'dev/main.tsx',
    'test/standins/script.ts',
    'server/main.ts',
    'node_modules/@fastify/send/index.js',
    'node_modules/onnxruntime-node/dist/index.js',
  ];
  expect(findStrays([...shipped, ...strays])).toEqual(strays);
});
