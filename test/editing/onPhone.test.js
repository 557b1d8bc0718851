// The browser forgives much that React Native's own components refuse.
import {typeset} from '../../dev/samples/typeset.mjs';
import {encode, paint} from '../device/bitmaps';
import {put, startPhone} from '../phone/fakes/phone';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native view to take a picture of.
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const {native, folders} = startPhone('ios');
// Loaded after the phone has started, so that all share one React.
const library = require('@testing-library/react-native/pure');
const gestures = require('react-native-gesture-handler/jest-utils');

const PICTURE = {width: 30, height: 42};
const BITMAP = paint(PICTURE.width, PICTURE.height, () => [255, 255, 255, 255]);

test('a form is written on, drawn on and signed with the components of the phone', async () => {
  // The app works at its own pace, and we only watch its screens.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  let drawn = 0;
  native.PdfThumbnail.generate.mockImplementation(async () => ({
    uri: put(`${folders.cache}/${drawn++}.jpg`, encode(BITMAP)),
    ...PICTURE,
  }));
  require('react-native-view-shot').captureRef.mockResolvedValue(
    encode(BITMAP, 'png').toString('base64'),
  );
  put(
    `${folders.group}/Shares/A/0`,
    await typeset('I agree to the terms above. Signature:'),
  );
  put(`${folders.group}/Shares/A/names.json`, '["Consent.pdf"]');

  const register = jest.spyOn(
    require('react-native').AppRegistry,
    'registerComponent',
  );
  require('../../index');
  const App = register.mock.lastCall[1]();
  library.configure({asyncUtilTimeout: 40000});
  const screen = library.render(<App />);

  const button = name => screen.findByRole('button', {name, disabled: false});
  const tap = async name => library.fireEvent.press(await button(name));
  const touch = (name, ...points) =>
    gestures.fireGestureHandler(
      gestures.getByGestureTestId(name),
      points.map(([x, y]) => ({x, y})),
    );

  await tap('Add as one form');
  await tap('Save');
  await screen.findByText('77%');
  await tap('Open editor');
  library.fireEvent(await screen.findByTestId('viewport'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 640}},
  });
  await screen.findByTestId('page-picture', {includeHiddenElements: true});
  // The page takes its place in the viewport with the next frame.
  await new Promise(requestAnimationFrame);

  touch('page-tap', [150, 300], [150, 300], [150, 300]);
  library.fireEvent.changeText(await screen.findByLabelText('Text'), 'Ann Lee');
  expect(await screen.findByTestId('text-mark')).toHaveTextContent('Ann Lee');
  await tap('Finish typing');

  await tap('Pen');
  touch('page-pen', [100, 300], [120, 320], [160, 300]);
  await screen.findByTestId('ink', {includeHiddenElements: true});

  await tap('Signature');
  await screen.findByTestId('signature-pad');
  touch('pad-pen', [40, 120], [80, 60], [200, 140]);
  await tap('Save');
  await screen.findByLabelText('Your signature');
  await tap('Done');
  expect(await screen.findByText('97%')).toBeTruthy();
  await library.cleanupAsync();
});
