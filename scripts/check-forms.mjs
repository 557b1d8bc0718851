// Takes each file through the app's own import, reading and check, and prints one JSON line for it.
import {statSync} from 'node:fs';
import {resolve} from 'node:path';
import {withDevBuild} from './browser/withDevBuild.mjs';

const files = process.argv.slice(2);
if (!files.length) {
  console.error('Usage: npm run -s check-forms -- FILE...');
  process.exit(2);
}

const check = async (page, path) => {
  if (!statSync(path, {throwIfNoEntry: false})?.isFile()) {
    return {refused: 'There is no file at this path.'};
  }
  const input = page.locator('input');
  await input.setInputFiles(path);
  return input.evaluate(async ({files: [file]}) =>
    (await import('/dev/measure/checkFile.js')).checkFile(file),
  );
};

await withDevBuild('/dev/measure.html', async page => {
  for (const file of files) {
    const result = await check(page, resolve(process.env.INIT_CWD ?? '', file));
    console.log(JSON.stringify({file, ...result}));
  }
});
