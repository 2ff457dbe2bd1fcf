// Builds both phones' release JavaScript, compiles it, and checks what it holds.
import {statSync} from 'node:fs';
import {buildBundle, MAX_BYTES, run} from './releaseBundle';

const NEVER_SHIPPED = /^(dev|test)[/\\]/;

const HERMESC_BUILD = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_BUILD}/hermesc`;

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

function compile(script: string): string {
  const bytecode = script.replace(/js$/, 'hbc');
  run(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
  return bytecode;
}

function fail(reason: string) {
  console.error(reason);
  process.exitCode = 1;
}

for (const platform of ['android', 'ios']) {
  const {script, sources} = buildBundle(platform);
  const {size} = statSync(script);
  const compiled = statSync(compile(script)).size;
  console.log(
    `${platform}: ${megabytes(size)} of JavaScript, ${megabytes(compiled)} of bytecode`,
  );
  if (size > MAX_BYTES) {
    fail(`The ${platform} bundle is over ${megabytes(MAX_BYTES)}.`);
  }
  for (const file of sources.filter(source => NEVER_SHIPPED.test(source))) {
    fail(`The ${platform} bundle holds ${file}, which must never ship.`);
  }
}
