/**
 * Usage: node build.js <entry> <outfile>
 * Bundles the shared app code into the functions. Cloud Build installs the packages in package.json.
 */
const { buildSync } = require('esbuild');

const { dependencies } = require('./package.json');

const [entryPath, outfile] = process.argv.slice(2);

buildSync({
  entryPoints: [entryPath],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
});
