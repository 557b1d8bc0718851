import {createDevice} from '../device';
import {CLAIM, pdfFile, photoFile, startApp} from '../support/app';

const SECOND_PAGE = 'The second page of the claim has only these words.';

// The time-outs of a killed app must not outlive the tests.
jest.useFakeTimers({advanceTimers: 1});

/**
 * Sends each write of the device through `gate(write, halfway)`. Both are
 * functions: the whole write, and what is left when it is cut off.
 */
const gateWrites = (device, gate, {removals}) => {
  const {files, database} = device;
  const {write, copy, move, makeDir, remove} = files;
  const {open} = database;
  const torn = path => () => write(path, [1, 2, 3]);
  Object.assign(files, {
    write: (path, bytes) => gate(() => write(path, bytes), torn(path)),
    copy: (from, to) => gate(() => copy(from, to), torn(to)),
    move: (from, to) => gate(() => move(from, to)),
    makeDir: path => gate(() => makeDir(path)),
    remove: removals ? path => gate(() => remove(path)) : remove,
  });
  database.open = async () => {
    const {all, batch} = await open();
    return {all, batch: statements => gate(() => batch(statements))};
  };
};

/** An app whose write number `faultAt`, counted from now, is given to `fault`. */
const appWithFault = async (faultAt, fault, options) => {
  const device = createDevice();
  device.recognizer.willRead(SECOND_PAGE);
  let count = -Infinity;
  gateWrites(
    device,
    async (write, halfway) => {
      if (++count !== faultAt) {
        return write();
      }
      await halfway?.();
      return fault(device);
    },
    options,
  );
  const app = await startApp(device);
  count = 0;
  return {...app, faulted: () => count >= faultAt};
};

const FILES = [pdfFile('claim.pdf', CLAIM), photoFile()];

const expectNoStrays = async ({db, files, storage}) => {
  const pages = [...(await db.pages.all()), ...(await db.stagedPages.all())];
  expect(files.pathsIn('/data')).toEqual(
    pages.map(({sourcePath}) => storage.locate(sourcePath)).sort(),
  );
};

/** Starts again as the app does, and gives how many forms it holds: each must be whole. */
const formsAfterRestart = async device => {
  const app = await startApp(device);
  await Promise.all([
    app.reading.resume(),
    app.forms.recheckOutdated(),
    app.storage.sweep(),
  ]);
  await expectNoStrays(app);
  expect(app.files.pathsIn('/cache')).toEqual([]);
  const forms = await app.db.forms.all();
  const indexed = await (
    await app.database.open()
  ).all("SELECT formId FROM SearchIndex('receipt second')");
  expect(indexed).toHaveLength(forms.length);
  for (const {id} of forms) {
    expect(await app.forms.load(id)).toMatchObject({
      ocrState: 'done',
      readinessScore: 32,
      pages: [{readState: 'read'}, {readState: 'read'}],
    });
    expect(await app.db.stagedPages.all()).toEqual([]);
  }
  return forms.length;
};

test.each([
  [
    'Android names the cause',
    'write failed: ENOSPC (No space left on device)',
    2 ** 32,
  ],
  ['iOS gives no reason', 'ENOENT: no such file or directory', 0],
])('storage fills at each write in turn, and %s', async (_, message, room) => {
  const fill = ({files}) => {
    files.freeSpace = async () => room;
    throw new Error(message);
  };
  const outcomes = new Set();

  for (let faultAt = 1; ; faultAt++) {
    const app = await appWithFault(faultAt, fill, {removals: false});
    const {refusals} = await app.gather(...FILES);
    const warnings = refusals.map(({error}) => error);
    app.events.on('trouble', error => warnings.push(error));
    const formIds = refusals.length
      ? []
      : await app.importer
          .addForms('together')
          .catch(error => warnings.push(error) && []);
    await app.reading.wake();
    if (!app.faulted()) {
      break;
    }
    expect(warnings.map(({code}) => code)).toEqual(['storageFull']);
    await expectNoStrays(app);
    expect(await formsAfterRestart(app.device)).toBe(formIds.length);
    outcomes.add(formIds.length);
  }
  expect([...outcomes]).toEqual([0, 1]);
});

test('the app is killed at each step in turn', async () => {
  const outcomes = new Set();

  for (let faultAt = 1; ; faultAt++) {
    let kill;
    const killed = new Promise(resolve => (kill = resolve));
    const app = await appWithFault(faultAt, () => new Promise(kill), {
      removals: true,
    });
    let gathered = false;
    const importing = async () => {
      await app.gather(...FILES);
      gathered = true;
      await app.importer.addForms('together');
      await app.reading.wake();
    };
    await Promise.race([killed, importing()]);
    if (!app.faulted()) {
      break;
    }
    const forms = await formsAfterRestart(app.device);
    const waiting = (await app.db.stagedPages.all()).length;
    // What the user had gathered is either the form, or still on the sheet.
    expect(!gathered || forms === 1 || waiting === 2).toBe(true);
    outcomes.add(forms);
  }
  expect([...outcomes]).toEqual([0, 1]);
});
