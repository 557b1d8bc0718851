import fs from 'node:fs';
import {typeset} from '../../dev/samples/typeset.mjs';
import {encode, paint} from '../device/bitmaps';
import {linesOf} from '../device/recognizer';
import {PLATFORMS, put, startPhone} from './fakes/phone';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The app works in the background at its own pace, and we only watch its screens.
global.IS_REACT_ACT_ENVIRONMENT = false;

const CLAIM = 'Attach a copy of photo ID and a receipt. Signature:';
const PAGE = {width: 300, height: 400};
const PHOTO = encode(
  paint(PAGE.width, PAGE.height, () => [250, 250, 245, 255]),
);

describe.each(PLATFORMS)('the app from index.js, on %s', platform => {
  let phone, library, screen;

  beforeEach(() => {
    phone = startPhone(platform);
    let drawn = 0;
    const draw = async () => ({
      uri: put(`${phone.folders.cache}/${drawn++}.jpg`, PHOTO),
      ...PAGE,
    });
    phone.native.ImageResizer.createResizedImage.mockImplementation(draw);
    phone.native.PdfThumbnail.generate.mockImplementation(draw);

    // Loaded after the phone has started, so that all share one React.
    library = require('@testing-library/react-native/pure');
    // With a cold cache, the first PDF waits for Babel to compile PDF.js.
    library.configure({asyncUtilTimeout: 200000});
  });
  afterEach(() => library.cleanupAsync());

  const launch = () => {
    const {AppRegistry, Dimensions} = require('react-native');
    const size = {width: 390, height: 844, scale: 3, fontScale: 1};
    Dimensions.set({window: size, screen: size});
    const register = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');

    const [name, getApp] = register.mock.lastCall;
    expect(name).toBe('Readyleaf');
    const App = getApp();
    screen = library.render(<App />);
  };

  const tap = async name =>
    library.fireEvent.press(
      await screen.findByRole('button', {name, disabled: false}),
    );

  const expectVerdict = async () => {
    await tap('Add as one form');
    await tap('Save');
    await screen.findByText('Sign the form.');
    for (const words of [
      '32%',
      'ID copy',
      'Receipt',
      'Supporting attachment',
    ]) {
      expect(screen.getByText(words)).toBeTruthy();
    }
  };

  test('a scanned form is read and checked, and the scan is not left behind', async () => {
    const {native, folders} = phone;
    const scan = `${folders.documents}/DOCUMENT_SCAN_0.jpg`;
    native.RNPermissions.request.mockResolvedValue('granted');
    native.DocumentScanner.scanDocument.mockImplementation(async () => ({
      status: 'success',
      scannedImages: [put(scan, PHOTO)],
    }));
    native.TextRecognition.recognize.mockResolvedValue({
      blocks: linesOf(CLAIM, PAGE).map(({words, ...line}) => ({
        lines: [{...line, elements: words}],
      })),
    });
    launch();

    await tap(/^Camera scan/);
    await expectVerdict();

    expect(fs.existsSync(scan)).toBe(false);
  });

  test('a PDF that is shared to the closed app is read from its own text', async () => {
    const {native, folders, provided, device} = phone;
    const pdf = await typeset(CLAIM);
    if (platform === 'ios') {
      put(`${folders.group}/Shares/A/0`, pdf);
      put(`${folders.group}/Shares/A/names.json`, '["Claim.pdf"]');
    } else {
      const contentUri = 'content://com.mail.files/1';
      provided[contentUri] = pdf;
      native.ReceiveSharingIntent.getFileNames.mockResolvedValueOnce({
        0: {contentUri, fileName: 'Claim.pdf'},
      });
    }
    launch();

    await expectVerdict();

    expect(native.TextRecognition.recognize).not.toHaveBeenCalled();
    expect(fs.readdirSync(`${device.files.dataDir}/files`)).toEqual([
      expect.stringMatching(/^[\da-f-]{36}\.pdf$/),
    ]);
  });

  test("a blocked camera leads to the system's settings, not to the scanner", async () => {
    phone.native.RNPermissions.request.mockResolvedValue('blocked');
    launch();

    await tap(/^Camera scan/);
    await tap('Open Settings');

    await library.waitFor(() =>
      expect(phone.native.Linking.openSettings).toHaveBeenCalled(),
    );
    expect(phone.native.DocumentScanner.scanDocument).not.toHaveBeenCalled();
  });
});
