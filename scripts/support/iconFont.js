import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { APP_DIR } from './expo.js';

const require = createRequire(import.meta.url);
const fromLibrary = (file) =>
  readFile(require.resolve(`@expo/vector-icons/build/vendor/react-native-vector-icons/${file}`));

const stemOf = (name) => name.replace(/-outline$/, '');

/** Writes Ionicons' font and glyph map with only the icons that `sources` quote, and answers their folder. */
export async function writeIconSubset(sources) {
  const texts = await Promise.all(
    sources.filter((file) => /\.jsx?$/.test(file)).map((file) => readFile(file)),
  );
  const quoted = new Set(
    texts
      .join('')
      .match(/(?<=['"`])[a-z][a-z\d-]*(?=['"`])/g)
      .map(stemOf),
  );
  const glyphs = Object.entries(JSON.parse(await fromLibrary('glyphmaps/Ionicons.json'))).filter(([name]) =>
    quoted.has(stemOf(name)),
  );
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  const font = await subsetFont(await fromLibrary('Fonts/Ionicons.ttf'), characters);

  const folder = path.join(APP_DIR, 'generated');
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'Ionicons.ttf'), font);
  await writeFile(path.join(folder, 'Ionicons.json'), JSON.stringify(Object.fromEntries(glyphs)));
  return folder;
}
