const fs = require('node:fs');
const path = require('node:path');

const subsetFont = require('subset-font');

const SOURCE_DIRECTORIES = [
  path.join(__dirname, '../src'),
  path.join(__dirname, '../../mobile/src'),
];
const ICON_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const TEXT_WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];
// ASCII, Latin-1 symbols, ×, é, Thai, punctuation, − and ◌. The system font draws the rest.
const TEXT_RANGES = [
  [0x20, 0xbf],
  [0xd7, 0xd7],
  [0xe9, 0xe9],
  [0xe00, 0xe7f],
  [0x2000, 0x206f],
  [0x2212, 0x2212],
  [0x25cc, 0x25cc],
];

function readSourceCode(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => fs.readFileSync(path.join(directory, name), 'utf8'))
    .join('\n');
}

/** Keeps each icon whose name occurs in the source code as a whole string literal. */
function describeIconFont() {
  const glyphMap = require(`${ICON_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`);
  const sourceCode = SOURCE_DIRECTORIES.map(readSourceCode).join('\n');
  const literals = new Set(sourceCode.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  return {
    family: 'material-community',
    modulePath: `${ICON_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`,
    codePoints: Object.keys(glyphMap)
      .filter((name) => literals.has(name))
      .map((name) => glyphMap[name]),
  };
}

function describeTextFont(weight) {
  const family = `NotoSansThaiLooped_${weight}`;
  return {
    family,
    modulePath: `@expo-google-fonts/noto-sans-thai-looped/${weight}/${family}.ttf`,
    codePoints: TEXT_RANGES.flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, index) => first + index),
    ),
  };
}

/** Writes `fonts/<family>.woff2` for each of the app's fonts, and returns their URLs. */
async function writeFontSubsets(outputDirectory) {
  fs.mkdirSync(path.join(outputDirectory, 'fonts'));
  const urls = [];
  for (const font of [describeIconFont(), ...TEXT_WEIGHTS.map(describeTextFont)]) {
    const subset = await subsetFont(
      fs.readFileSync(require.resolve(font.modulePath)),
      String.fromCodePoint(...font.codePoints),
      { targetFormat: 'woff2' },
    );
    const url = `/fonts/${font.family}.woff2`;
    fs.writeFileSync(path.join(outputDirectory, url), subset);
    urls.push(url);
  }
  return urls;
}

module.exports = { writeFontSubsets };
