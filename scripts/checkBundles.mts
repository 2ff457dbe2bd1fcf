// Builds both phones' release JavaScript, compiles it, and checks what it holds.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT = 'out/bundles';
const MAX_BYTES = 5_000_000;
const NEVER_SHIPPED = /^(dev|test)[/\\]/;

const HERMESC_BUILD = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_BUILD}/hermesc`;

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

function run(command: string, args: string[]) {
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});
}

function build(platform: string) {
  const script = `${OUTPUT}/${platform}.js`;
  const sourceMap = `${script}.map`;
  const bytecode = `${OUTPUT}/${platform}.hbc`;
  run('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${OUTPUT}/${platform}`,
  ]);
  run(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
  return {script, sourceMap, bytecode};
}

function strayFiles(sourceMap: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  return sources
    .map(source => path.relative('.', source))
    .filter(source => NEVER_SHIPPED.test(source));
}

function fail(reason: string) {
  console.error(reason);
  process.exitCode = 1;
}

mkdirSync(OUTPUT, {recursive: true});
for (const platform of ['android', 'ios']) {
  const {script, sourceMap, bytecode} = build(platform);
  const {size} = statSync(script);
  const compiled = statSync(bytecode).size;
  console.log(
    `${platform}: ${megabytes(size)} of JavaScript, ${megabytes(compiled)} of bytecode`,
  );
  if (size > MAX_BYTES) {
    fail(`The ${platform} bundle is over ${megabytes(MAX_BYTES)}.`);
  }
  for (const file of strayFiles(sourceMap)) {
    fail(`The ${platform} bundle holds ${file}, which must never ship.`);
  }
}
