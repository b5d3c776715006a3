/** Fails if an export's source maps list development code: `node checkBundles.js <directory>...`. */
const fs = require('node:fs');
const path = require('node:path');

// Source paths are relative to the repository's root.
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e)\/|node_modules\/(@tamnat\/(dev|e2e)|@line\/liff-mock)\//;

function listSources(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(directory, name))).sources);
}

for (const directory of process.argv.slice(2)) {
  const sources = listSources(directory);
  if (!sources.some((source) => /^\/?apps\/mobile\/src\/App\.js$/.test(source))) {
    throw new Error(`${directory} has no source map that lists apps/mobile/src/App.js`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${directory} contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${directory}: none of ${sources.length} modules is development code`);
}
