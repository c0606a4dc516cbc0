import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {name} from '../../app.json';
import {dependencies} from '../../package.json';
import {NOTIFICATION_ICON} from '../../phone/notificationLook';

const MAIN = 'android/app/src/main';
const text = (path: string) => readFileSync(path, 'utf8');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => tag === 'uses-permission',
});
const xml = (path: string) => parser.parse(text(path), true);
const permissionsOf = (path: string): {name: string; node?: string}[] =>
  xml(path).manifest['uses-permission'] ?? [];

const {application} = xml(`${MAIN}/AndroidManifest.xml`).manifest;
const permissions = permissionsOf(`${MAIN}/AndroidManifest.xml`);

it('holds only the permissions that the app uses, once the libraries’ are merged in', () => {
  const removed = permissions
    .filter(({node}) => node === 'remove')
    .map(entry => entry.name);
  const merged = Object.keys(dependencies)
    .map(
      library => `node_modules/${library}/android/src/main/AndroidManifest.xml`,
    )
    .filter(path => existsSync(path))
    .flatMap(permissionsOf)
    .concat(permissions)
    .filter(entry => !removed.includes(entry.name))
    .map(entry => entry.name.replace('android.permission.', ''));
  expect([...new Set(merged)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_DATA_SYNC',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'WAKE_LOCK',
  ]);
  // These come from compiled libraries, whose manifests only Gradle opens.
  expect(removed.join()).toMatch(
    /SCHEDULE_EXACT_ALARM.*VIBRATE.*INSTALL_REFERRER/,
  );
});

it('keeps recordings out of backups and transfers', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const rules = xml(`${MAIN}/res/xml/data_extraction_rules.xml`)[
    'data-extraction-rules'
  ];
  expect(rules['device-transfer'].exclude).toContainEqual({
    domain: 'file',
    path: '.',
  });
});

it('turns without restarting, and starts the component that index.js registers', () => {
  expect(application.activity.screenOrientation).toBeUndefined();
  expect(application.activity.configChanges).toMatch(/orientation.*screenSize/);
  expect(text(`${MAIN}/java/app/masma/MainActivity.kt`)).toContain(
    `String = "${name}"`,
  );
});

it('has every resource that it names, and its name in Arabic', () => {
  const files = readdirSync(`${MAIN}/res`, {recursive: true}) as string[];
  const sources = [
    ...files.filter(file => file.endsWith('.xml')),
    '../AndroidManifest.xml',
  ]
    .map(file => text(`${MAIN}/res/${file}`))
    .join(`@drawable/${NOTIFICATION_ICON} `);
  const defined = [
    ...files.map(file => file.replace(/^(\w+)[^/]*\/(\w+)\..*/, '@$1/$2')),
    ...[...sources.matchAll(/<(\w+) name="(\w+)"/g)].map(
      ([, type, id]) => `@${type}/${id}`,
    ),
  ];
  // Those that start with abc_ are AppCompat's.
  const named = sources.match(/@\w+\/(?!abc_)\w+/g)!;
  expect(named.filter(resource => !defined.includes(resource))).toEqual([]);
  expect(text(`${MAIN}/res/values-ar/strings.xml`)).toMatch(
    /"app_name">[\u0600-\u06ff]+</,
  );
});

it('pins the artifact that onnxruntime-react-native leaves open, before Gradle reads it', () => {
  const artifact = 'com.microsoft.onnxruntime:onnxruntime-android:';
  expect(
    text('node_modules/onnxruntime-react-native/android/build.gradle'),
  ).toContain(artifact);
  expect(text('android/onnxruntime.gradle')).toContain(`force("${artifact}`);
  expect(text('android/build.gradle')).toMatch(
    /onnxruntime\.gradle[^]*react\.rootproject/,
  );
});
