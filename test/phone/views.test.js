import {startPhone} from './fakes/phone';

const {device, native} = startPhone('ios');
const {DatePicker, PdfView, StoredImage, captureView} = device.views;

// Loaded after the phone has started, so that all share one React.
const {fireEvent, render} = require('@testing-library/react-native');
const Calendar = require('@react-native-community/datetimepicker').default;

test('a stored image is shown from its file, with all its pixels', () => {
  const {root} = render(<StoredImage path="/my data/1.jpg" alt="Page 1" />);

  expect(root.props).toMatchObject({
    source: {uri: 'file:///my%20data/1.jpg'},
    alt: 'Page 1',
    resizeMethod: 'none',
  });
});

test("the PDF reader opens the file in place, and reports the system's error", () => {
  const onError = jest.fn();
  const {root} = render(<PdfView path="/my data/100%.pdf" onError={onError} />);
  const reader = root.findByType('RNPDFPdfView');
  expect(reader.props.path).toBe('/my data/100%.pdf');

  fireEvent(reader, 'change', {nativeEvent: {message: 'error|Load failed'}});
  expect(onError).toHaveBeenCalledWith(new Error('Load failed'));
});

test('the calendar keeps its handlers, and calls the newest props', () => {
  const day = new Date(2027, 0, 31);
  const [onPick, onDismiss] = [jest.fn(), jest.fn()];
  const view = render(<DatePicker label="Due date" value={day} />);
  const before = view.UNSAFE_getByType(Calendar).props;

  view.rerender(
    <DatePicker
      label="Due date"
      value={day}
      onPick={onPick}
      onDismiss={onDismiss}
    />,
  );
  expect(view.UNSAFE_getByType(Calendar).props).toEqual(before);

  const calendar = view.getByLabelText('Due date');
  const picked = new Date(2027, 1, 14);
  fireEvent(calendar, 'change', {nativeEvent: {timestamp: picked.getTime()}});
  fireEvent(calendar, 'pickerDismiss');
  expect(onPick).toHaveBeenCalledWith(picked);
  expect(onDismiss).toHaveBeenCalled();
});

test('a view is captured as PNG bytes, with no file', async () => {
  native.RNViewShot.captureRef.mockResolvedValue('iVBO\nRw==');

  expect([...(await captureView({current: 7}))]).toEqual([137, 80, 78, 71]);
  expect(native.RNViewShot.captureRef).toHaveBeenCalledWith(
    7,
    expect.objectContaining({format: 'png', result: 'base64'}),
  );
});
