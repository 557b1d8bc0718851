import {Buffer} from 'node:buffer';
import fs from 'node:fs';
import {PLATFORMS, contentOf, put, startPhone} from './fakes/phone';
import {rejection} from './fakes/rejection';

const UUID = '0b8f6c1e-52d4-4c0a-9a57-3f1d2e7b6a90';

describe.each(PLATFORMS)('on %s', platform => {
  const ios = platform === 'ios';
  let phone, sources, native;
  beforeEach(() => {
    phone = startPhone(platform);
    ({sources} = phone.device);
    ({native} = phone);
  });

  describe('files', () => {
    test('a picked file keeps its name and content', async () => {
      const copy = `${phone.folders.temporary}/Inbox/Café 100%.pdf`;
      const address = 'content://com.android.externalstorage.documents/a%3Ab';
      phone.provided[address] = 'form';
      const uri = ios ? put(copy, 'form') : address;
      native.RNDocumentPicker.pick.mockResolvedValue([
        {uri, name: 'Café 100%.pdf', size: 4, nativeType: 'application/pdf'},
        {uri, name: null, size: null, nativeType: null, error: 'No metadata'},
      ]);

      const [file, nameless] = await sources.pickFiles();

      expect(native.RNDocumentPicker.pick.mock.lastCall[0]).toMatchObject({
        mode: 'import',
        allowMultiSelection: true,
        type: ios
          ? ['com.adobe.pdf', 'public.image']
          : ['application/pdf', 'image/*'],
      });
      expect(file).toMatchObject({name: 'Café 100%.pdf', size: 4});
      expect(nameless).toMatchObject({name: null, size: null});
      expect(await contentOf(file, phone)).toBe('form');
      await file.release();
      expect(fs.existsSync(copy)).toBe(false);
    });

    test('cancelling the choice of one zip gives nothing', async () => {
      native.RNDocumentPicker.pick.mockRejectedValue(
        rejection('OPERATION_CANCELED', 'user canceled the document picker'),
      );

      expect(await sources.pickArchive()).toEqual([]);
      const [options] = native.RNDocumentPicker.pick.mock.lastCall;
      expect(options.allowMultiSelection).toBe(false);
      expect(options.type).toContain(
        ios ? 'public.zip-archive' : 'application/zip',
      );
    });

    test('any other failure passes through', async () => {
      const failure = rejection('NULL_PRESENTER', 'No current activity');
      native.RNDocumentPicker.pick.mockRejectedValue(failure);
      await expect(sources.pickFiles()).rejects.toBe(failure);
    });
  });

  describe('photos', () => {
    const answer = response =>
      Object.values(native.ImagePicker).forEach(launch =>
        launch.mockImplementation((_options, callback) => callback(response)),
      );

    test('a name that the picker made up is dropped', async () => {
      const fileName = ios
        ? `${UUID.toUpperCase()}.jpg`
        : `rn_image_picker_lib_temp_${UUID}.jpg`;
      const uri = put(`${phone.folders.cache}/${fileName}`, 'photo');
      answer({
        assets: [
          {uri, fileName, fileSize: 5},
          {uri, fileName: 'Receipt.jpg'},
        ],
      });

      const photos = await sources.pickPhotos();

      expect(photos).toMatchObject([
        {name: null, size: 5},
        {name: 'Receipt.jpg', size: null},
      ]);
      expect(await contentOf(photos[0], phone)).toBe('photo');
    });

    test('any number can be picked, unchanged and with no permission', async () => {
      answer({didCancel: true});
      expect(await sources.pickPhotos()).toEqual([]);
      const [options] = native.ImagePicker.launchImageLibrary.mock.lastCall;
      expect(options).toMatchObject({
        selectionLimit: 0,
        maxWidth: 0,
        quality: 1,
        includeExtra: false,
      });
    });

    test('a photo that we take stays out of the photo library', async () => {
      answer({didCancel: true});
      expect(await sources.takePhoto()).toEqual([]);
      const [options] = native.ImagePicker.launchCamera.mock.lastCall;
      expect(options.saveToPhotos).toBe(false);
    });

    test.each([
      ['pickPhotos', {errorCode: 'permission'}, {code: 'photosDenied'}],
      ['pickPhotos', {errorCode: 'others'}, {name: 'Error', message: 'others'}],
      [
        'takePhoto',
        {errorCode: 'camera_unavailable'},
        {code: 'cameraUnavailable'},
      ],
      [
        'takePhoto',
        {
          errorCode: 'others',
          errorMessage:
            'This library does not require Manifest.permission.CAMERA, if…',
        },
        {code: 'cameraDenied'},
      ],
    ])('%s turns %j into %j', async (source, response, error) => {
      answer(response);
      await expect(sources[source]()).rejects.toMatchObject(error);
    });
  });

  describe('scanner', () => {
    test('pages come in order, and leave no copy once released', async () => {
      const folder = `${phone.folders.documents}/scans`;
      native.DocumentScanner.scanDocument.mockResolvedValue({
        status: 'success',
        scannedImages: ['one', 'two'].map(page =>
          put(`${folder}/${page}.jpg`, page),
        ),
      });

      const contents = [];
      for (const page of await sources.scan()) {
        contents.push(await contentOf(page, phone));
        await page.release();
      }

      expect(contents).toEqual(['one', 'two']);
      expect(fs.readdirSync(folder)).toEqual([]);
    });

    test('cancelling gives nothing', async () => {
      native.DocumentScanner.scanDocument.mockResolvedValue({status: 'cancel'});
      expect(await sources.scan()).toEqual([]);
    });

    test.each([
      ['Document scanning is not supported', 'scannerUnavailable'],
      ['Unable to save scanned image: no space', 'document scan error'],
    ])('"%s" has the code %s', async (message, code) => {
      native.DocumentScanner.scanDocument.mockRejectedValue(
        rejection('document scan error', message),
      );
      await expect(sources.scan()).rejects.toMatchObject({code});
    });
  });

  describe('clipboard', () => {
    test('an image is saved, despite the line breaks in it', async () => {
      const image = 'screenshot'.repeat(20);
      const lines = Buffer.from(image)
        .toString('base64')
        .match(/.{1,64}/g);
      native.RNCClipboard.getImage.mockResolvedValue(
        `data:image/png;base64,${lines.join(ios ? '\r\n' : '\n')}`,
      );

      const [pasted] = await sources.paste();
      expect(await contentOf(pasted, phone)).toBe(image);
    });

    test.each(ios ? [null, undefined, 'data:image/png;base64,(null)'] : [''])(
      '%j is no image',
      async answer => {
        native.RNCClipboard.getImage.mockResolvedValue(answer);
        expect(await sources.paste()).toEqual([]);
      },
    );
  });

  describe('permissions', () => {
    test.each([
      ['granted', 'granted'],
      ['denied', 'denied'],
      ['blocked', 'denied'],
      ['unavailable', 'unavailable'],
    ])('a camera that is %s counts as %s', async (answer, expected) => {
      native.RNPermissions.request.mockResolvedValue(answer);

      expect(await phone.device.permissions.requestCamera()).toBe(expected);
      expect(native.RNPermissions.request).toHaveBeenCalledWith(
        `${platform}.permission.CAMERA`,
      );
    });

    test("the system's settings open", async () => {
      await phone.device.permissions.openSettings();
      expect(native.Linking.openSettings).toHaveBeenCalled();
    });
  });
});
