// Checks all of a phone build that needs neither Xcode nor the Android SDK.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {checkBundle} from './phone/bundle.mjs';
import {checkAutolinking, checkCodegen} from './phone/linking.mjs';

const CHECKS = {
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'release bundle': checkBundle,
};

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'readyleaf-'));

for (const [name, check] of Object.entries(CHECKS)) {
  for (const platform of ['android', 'ios']) {
    try {
      const folder = fs.mkdtempSync(path.join(scratch, platform));
      console.log(`ok      ${platform} ${name}: ${check(platform, folder)}`);
    } catch (error) {
      console.error(`FAILED  ${platform} ${name}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

fs.rmSync(scratch, {recursive: true});
