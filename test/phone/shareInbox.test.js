import fs from 'node:fs';
import {contentOf, put, settle, startPhone} from './fakes/phone';
import {rejection} from './fakes/rejection';

let phone, shares;

const start = platform => {
  phone = startPhone(platform);
  shares = [];
};

/** Takes a share as the app does, and notes each file as "name: content". */
const take = async incoming => {
  const share = [];
  for (const file of incoming) {
    const content = await contentOf(file, phone).catch(() => 'refused');
    share.push(`${file.name}: ${content}`);
    await file.release();
  }
  shares.push(share);
};

const subscribe = (onShare = take) => {
  phone.device.shareInbox.subscribe(onShare);
  return settle();
};

const comeToFront = () => {
  phone.changeState('background');
  phone.changeState('active');
  return settle();
};

describe('on android', () => {
  beforeEach(() => start('android'));

  const nextIntent = () => phone.native.ReceiveSharingIntent.getFileNames;
  const send = (...items) => nextIntent().mockResolvedValueOnce({...items});
  const offer = (fileName, content, provider = 'com.mail.files') => {
    const contentUri = `content://${provider}/${content}`;
    phone.provided[contentUri] = content;
    return {contentUri, fileName};
  };

  test('each share arrives once, whether or not it started the app', async () => {
    send(offer('a.pdf', 'first'), offer(undefined, 'second', '10@media'));
    await subscribe();
    await comeToFront();
    send(offer('../../readyleaf.sqlite', 'third'));
    await comeToFront();
    await comeToFront();

    expect(shares).toEqual([
      ['a.pdf: first', 'null: second'],
      ['../../readyleaf.sqlite: third'],
    ]);
  });

  describe('after the app was killed behind the camera', () => {
    const SCANS = 'mlkit_docscan_ui_client';
    const PHOTO = 'rn_image_picker_lib_temp_';
    const leave = (name, content) =>
      put(`${phone.folders.cache}/${name}`, content);
    const openForGood = (source, nativeCall) => {
      nativeCall.mockReturnValue(new Promise(() => {}));
      phone.device.sources[source]();
      return settle();
    };
    const restart = async () => {
      await phone.device.files.clearTemporary();
      await subscribe();
    };

    test('scanned pages arrive once, in their order', async () => {
      await openForGood('scan', phone.native.DocumentScanner.scanDocument);
      leave(`${SCANS}/998.jpg`, 'first');
      leave(`${SCANS}/1002.jpg`, 'second');
      await restart();
      leave(`${SCANS}/1002.jpg`, 'not released');
      await restart();

      expect(shares).toEqual([['null: first', 'null: second']]);
      expect(fs.readdirSync(phone.folders.cache)).toEqual([]);
    });

    test('the photo arrives, but no older or empty one', async () => {
      leave(`${PHOTO}old.jpg`, 'picked earlier');
      fs.utimesSync(`${phone.folders.cache}/${PHOTO}old.jpg`, 1000, 1000);
      await openForGood('takePhoto', phone.native.ImagePicker.launchCamera);
      leave(`${PHOTO}cancelled.jpg`, '');
      leave(`${PHOTO}new.jpg`, 'taken');
      await restart();

      expect(shares).toEqual([['null: taken']]);
    });

    test('a scan that had answered does not come again', async () => {
      const scannedImages = [leave(`${SCANS}/1.jpg`)];
      phone.native.DocumentScanner.scanDocument.mockResolvedValue({
        scannedImages,
      });
      await phone.device.sources.scan();
      await restart();

      expect(shares).toEqual([]);
    });
  });

  test('the size is known before anything is copied', async () => {
    const onShare = jest.fn();
    send({...offer('big.pdf', 'big'), fileSize: 9e9});
    await subscribe(onShare);

    expect(onShare.mock.lastCall[0]).toMatchObject([{size: 9e9}]);
    expect(phone.native.RNFSManager.copyFile).not.toHaveBeenCalled();
  });

  test('text, and an intent that cannot be read, are empty shares', async () => {
    send({});
    await subscribe();
    nextIntent().mockRejectedValueOnce(rejection('error', 'BadParcelable'));
    await comeToFront();

    expect(shares).toEqual([[], []]);
  });

  test.each([
    'content://app.readyleaf.provider/files/readyleaf/readyleaf.sqlite',
    'content://0@app.readyleaf.provider/files/readyleaf/readyleaf.sqlite',
    'content://0%40app.readyleaf.provider/files/readyleaf/readyleaf.sqlite',
    'content://app%2Ereadyleaf.provider/files/readyleaf/readyleaf.sqlite',
    'file:///data/data/app.readyleaf/files/readyleaf/readyleaf.sqlite',
    '/data/data/app.readyleaf/files/readyleaf/readyleaf.sqlite',
  ])('%s is never opened, and stops no other file', async contentUri => {
    send({contentUri, fileName: 'a.pdf'}, offer('b.pdf', 'form'));
    await subscribe();

    expect(shares).toEqual([['a.pdf: refused', 'b.pdf: form']]);
    expect(phone.native.RNFSManager.copyFile).toHaveBeenCalledTimes(1);
  });

  test('a share waits for the one before it', async () => {
    let finish;
    const onShare = jest.fn(() => new Promise(done => (finish = done)));
    send(offer('a.pdf', 'first'));
    await subscribe(onShare);
    send(offer('b.pdf', 'second'));
    await comeToFront();
    expect(onShare).toHaveBeenCalledTimes(1);

    finish();
    await settle();
    expect(onShare).toHaveBeenCalledTimes(2);
  });
});

describe('on ios', () => {
  beforeEach(() => start('ios'));

  const folderOf = (id = '') => `${phone.folders.group}/Shares/${id}`;
  const age = (id, minutes) => {
    const time = new Date(Date.now() - minutes * 60000);
    fs.utimesSync(folderOf(id), time, time);
  };
  const leave = (id, names) => {
    names.forEach((_name, at) => put(`${folderOf(id)}/${at}`, `${id}${at}`));
    put(`${folderOf(id)}/names.json`, JSON.stringify(names));
  };

  test('shares from the extension arrive once, oldest first', async () => {
    leave('A', ['../Café.pdf']);
    leave('B', ['same.jpg', 'same.jpg', '']);
    age('B', 5000);

    subscribe();
    await comeToFront();
    await comeToFront();

    expect(shares).toEqual([
      ['same.jpg: B0', 'same.jpg: B1', 'null: B2'],
      ['../Café.pdf: A0'],
    ]);
    expect(fs.readdirSync(folderOf())).toEqual([]);
  });

  test('more than ten pages keep their order', async () => {
    const names = [...'abcdefghijkl'];
    leave('A', names);
    await subscribe();

    expect(shares).toEqual([names.map((name, at) => `${name}: A${at}`)]);
  });

  test('a share that is still being written waits, and an abandoned one goes', async () => {
    put(`${folderOf('A')}/0`);
    put(`${folderOf('abandoned')}/0`);
    age('abandoned', 90);
    await subscribe();
    expect(shares).toEqual([]);
    expect(fs.readdirSync(folderOf())).toEqual(['A']);

    leave('A', ['a.pdf']);
    await comeToFront();
    expect(shares).toEqual([['a.pdf: A0']]);
  });

  test('a file that was not released comes again, under the same key', async () => {
    const onShare = jest.fn(async ([first]) => {
      await first.release();
      throw new Error('Storage is full');
    });
    leave('A', ['a.pdf', 'b.pdf']);
    await subscribe(onShare);
    await comeToFront();

    const [[[first, second]], [again]] = onShare.mock.calls;
    expect(first.key).not.toBe(second.key);
    expect(again).toMatchObject([{name: 'b.pdf', key: second.key}]);
  });

  test.each([
    [
      'stopped the app twice is refused',
      () => new Promise(() => {}),
      'refused',
    ],
    ['found no room twice is still taken', async () => {}, 'A0'],
  ])('a file that %s', async (_name, ending, content) => {
    const tryOnce = ([file]) => contentOf(file, phone).then(ending);
    leave('A', ['a.png', 'b.png']);
    await subscribe(tryOnce);
    await subscribe(tryOnce);
    await subscribe();

    expect(shares).toEqual([[`a.png: ${content}`, 'b.png: A1']]);
  });

  test('a damaged share holds up no other', async () => {
    put(`${folderOf('A')}/names.json`, '[');
    age('A', 5);
    leave('B', ['b.pdf']);
    await subscribe();

    expect(shares).toEqual([['b.pdf: B0']]);
  });

  test('an opened file arrives once, at start or in front', async () => {
    const inbox = `${phone.folders.documents}/Inbox`;
    put(`${inbox}/Cold start.pdf`, 'cold');
    await subscribe();
    phone.openAddress(put(`${inbox}/In front.pdf`, 'warm'));
    await settle();
    expect(shares).toHaveLength(2);

    await comeToFront();
    expect(shares).toEqual([['Cold start.pdf: cold'], ['In front.pdf: warm']]);
  });

  test('an address in our own data is not followed', async () => {
    const form = `${phone.device.files.dataDir}/files/form.pdf`;
    await subscribe();
    phone.openAddress(put(form));
    await settle();

    expect(shares).toEqual([]);
    expect(fs.existsSync(form)).toBe(true);
  });
});
