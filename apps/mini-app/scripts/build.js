/** Builds the working directory's web entry for release: `node build.js [outputDirectory]`. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { brotliCompressSync } = require('node:zlib');

const { writeFontSubsets } = require('./subsetFonts');

// https://docs.expo.dev/guides/tree-shaking/#remove-unused-imports-and-exports
const TREE_SHAKING_ENV = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

function exportBundles(outputDirectory) {
  const options = ['--platform', 'web', '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...options], {
    env: { ...process.env, ...TREE_SHAKING_ENV },
    stdio: 'inherit',
  });
}

function addFontPreloads(htmlPath, fontUrls) {
  const links = fontUrls.map((url) => `<link rel="preload" href="${url}" as="font" crossorigin>`);
  const html = fs.readFileSync(htmlPath, 'utf8');
  fs.writeFileSync(htmlPath, html.replace('</head>', `${links.join('')}</head>`));
}

function writeBrotliFiles(directory) {
  const names = fs.readdirSync(directory, { recursive: true });
  for (const name of names.filter((candidate) => /\.(html|ico|js)$/.test(candidate))) {
    const filePath = path.join(directory, name);
    fs.writeFileSync(`${filePath}.br`, brotliCompressSync(fs.readFileSync(filePath)));
  }
}

async function buildMiniApp(outputDirectory = 'dist') {
  exportBundles(outputDirectory);
  const fontUrls = await writeFontSubsets(outputDirectory);
  addFontPreloads(path.join(outputDirectory, 'index.html'), fontUrls);
  writeBrotliFiles(outputDirectory);
}

buildMiniApp(process.argv[2]);
