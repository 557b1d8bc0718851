import {Buffer} from 'node:buffer';
import {randomBytes} from 'node:crypto';
import fs from 'node:fs';
import {PLATFORMS, put, startPhone} from './fakes/phone';
import {rejection} from './fakes/rejection';

const textOf = bytes => Buffer.from(bytes).toString();

describe.each(PLATFORMS)('files on %s', platform => {
  let files, folders, manager, file;
  beforeEach(() => {
    const phone = startPhone(platform);
    ({files} = phone.device);
    ({folders} = phone);
    manager = phone.native.RNFSManager;
    file = `${files.cacheDir}/Claim 50%.pdf`;
  });

  test('a large file goes both ways whole, in small pieces', async () => {
    const bytes = randomBytes(1_500_001);
    await files.write(file, new Uint8Array(bytes));

    expect(bytes.equals(fs.readFileSync(file))).toBe(true);
    expect(bytes.equals(await files.read(file))).toBe(true);
    const crossings = [
      ...[manager.writeFile, manager.appendFile].flatMap(({mock}) =>
        mock.calls.map(([, base64]) => base64.length),
      ),
      ...manager.read.mock.calls.map(([, length]) => length),
    ];
    expect(Math.max(...crossings)).toBeLessThanOrEqual(512 * 1024);
  });

  test.each([
    [{position: 2, length: 3}, '234'],
    [{position: 8, length: 100}, '89'],
    [{position: 10, length: 4}, ''],
    [{position: 99, length: 4}, ''],
    [{position: 3, length: 0}, ''],
  ])('reading %j of ten digits gives "%s"', async (range, expected) => {
    put(file, '0123456789');
    expect(textOf(await files.read(file, range))).toBe(expected);
  });

  test('writing replaces a file, even with nothing', async () => {
    put(file);
    await files.write(file, new Uint8Array());
    expect(await files.size(file)).toBe(0);
  });

  test('appending adds to the end', async () => {
    put(file, '012');
    await files.append(file, new Uint8Array(Buffer.from('345')));
    expect(textOf(await files.read(file))).toBe('012345');
  });

  test('files are copied, moved and listed', async () => {
    const folder = `${files.dataDir}/files`;
    expect(await files.list(folder)).toEqual([]);

    put(file);
    await files.makeDir(folder);
    await files.copy(file, `${folder}/copy`);
    await files.move(file, `${folder}/moved`);

    expect(await files.list(folder)).toEqual(['copy', 'moved']);
    expect(await files.exists(file)).toBe(false);
  });

  test('removing fails only when the file stays', async () => {
    await expect(files.remove(file)).resolves.toBeUndefined();

    put(file);
    const refusal = rejection('ENSCOCOAERRORDOMAIN513', 'No permission');
    manager.unlink.mockRejectedValueOnce(refusal);
    await expect(files.remove(file)).rejects.toBe(refusal);
  });

  test('free space is given in bytes', async () => {
    expect(await files.freeSpace()).toBe(5e9);
  });

  test('a bundled font is read whole', async () => {
    const font = fs.readFileSync('src/assets/fonts/Arimo-Regular.ttf');
    expect(font.equals(await files.readFont('Arimo-Regular'))).toBe(true);
  });

  test('clearing goes on past a protected entry, and keeps the data', async () => {
    put(`${folders.cache}/a-protected`);
    put(`${folders.cache}/previews/page.jpg`);
    put(`${files.dataDir}/files/form.pdf`);
    manager.unlink.mockRejectedValueOnce(rejection('EPERM', 'No permission'));

    await files.clearTemporary();

    expect(await files.list(files.cacheDir)).toEqual(['a-protected']);
    expect(await files.list(`${files.dataDir}/files`)).toEqual(['form.pdf']);
  });
});

test("clearing on iOS finds the libraries' copies, and leaves waiting shares", async () => {
  const {device, folders} = startPhone('ios');
  const copies = [
    `${folders.temporary}/app.readyleaf-Inbox/picked.pdf`,
    `${folders.documents}/DOCUMENT_SCAN_0_20270107_101500.jpg`,
    `${folders.cache}/ReactNative_cropped_image_/strip.png`,
  ];
  const kept = [
    `${folders.documents}/Inbox/opened.pdf`,
    `${folders.group}/Shares/A/0`,
    `${folders.cache}/app.readyleaf/Cache.db`,
    `${folders.cache}/com.apple.dyld/closure`,
  ];
  [...copies, ...kept].forEach(file => put(file));

  await device.files.clearTemporary();

  expect([...copies, ...kept].filter(fs.existsSync)).toEqual(kept);
});
