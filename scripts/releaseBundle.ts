import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const MAX_BYTES = 5_000_000;

const OUTPUT = 'out/bundles';

export function run(command: string, args: string[]) {
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});
}

/** Builds a phone's minified JavaScript, and lists its source files in order. */
export function buildBundle(platform: string) {
  const script = `${OUTPUT}/${platform}.js`;
  const sourceMap = `${script}.map`;
  mkdirSync(OUTPUT, {recursive: true});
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
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  return {script, sources: sources.map(source => path.relative('.', source))};
}
