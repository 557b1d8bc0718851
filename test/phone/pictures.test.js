import {PLATFORMS, startPhone} from './fakes/phone';
import {rejection} from './fakes/rejection';

const SOURCE = {path: '/my data/page', uri: 'file:///my%20data/page'};
const MADE = {uri: 'file:///my%20cache/new', width: 30, height: 40, size: 9};
const PICTURE = {path: '/my cache/new', width: 30, height: 40};

describe.each(PLATFORMS)('on %s', platform => {
  const ios = platform === 'ios';
  let device, native;
  beforeEach(() => {
    ({device, native} = startPhone(platform));
  });

  const expectRedrawn = (edge, degrees) =>
    expect(native.ImageResizer.createResizedImage).toHaveBeenCalledWith(
      ...[SOURCE.uri, edge, edge, 'JPEG', expect.any(Number)],
      ...['contain', true, degrees, null, false],
    );

  test('a photo is only scaled down, and loses its metadata', async () => {
    native.ImageResizer.createResizedImage.mockResolvedValue(MADE);
    const picture = await device.images.normalize(SOURCE.path, {longEdge: 900});

    expect(picture).toEqual(PICTURE);
    expectRedrawn(900, 0);
  });

  test('a turned picture keeps its size', async () => {
    native.ImageResizer.createResizedImage.mockResolvedValue(MADE);
    await device.images.turn({path: SOURCE.path, width: 30, height: 40}, 270);

    expectRedrawn(40, 270);
  });

  test('a crop is a PNG, so that its transparency stays', async () => {
    native.RNCImageEditor.cropImage.mockResolvedValue(MADE);
    const area = {x: 1, y: 2, width: 30, height: 40};

    expect(await device.images.crop(SOURCE.path, area)).toEqual(PICTURE);
    expect(native.RNCImageEditor.cropImage).toHaveBeenCalledWith(SOURCE.uri, {
      offset: {x: 1, y: 2},
      size: {width: 30, height: 40},
      format: 'png',
    });
  });

  test('a PDF page is drawn at a whole number of pixels', async () => {
    const {generate} = native.PdfThumbnail;
    generate.mockResolvedValue(MADE);
    const {render} = device.pdfRenderer;

    expect(await render(SOURCE.path, 3, {longEdge: 899.6})).toEqual(PICTURE);
    expect(generate).toHaveBeenCalledWith(SOURCE.uri, 3, 90, 900);
  });

  test('a locked PDF fails with the reason that the library gives', async () => {
    const code = ios ? 'FILE_NOT_FOUND' : 'INTERNAL_ERROR';
    native.PdfThumbnail.generate.mockRejectedValue(rejection(code, 'Locked'));

    await expect(
      device.pdfRenderer.render(SOURCE.path, 0, {longEdge: 900}),
    ).rejects.toMatchObject({code});
  });

  test("the recognizer's blocks become one list of lines", async () => {
    const frame = {left: 5, top: 6, width: 70, height: 8};
    const line = text => ({text, confidence: 0.5, angle: -90, frame});
    const [name, date] = ['Name:', 'Date:'].map(text => ({
      ...line(text),
      elements: [{text, frame}],
      ...(!ios && {cornerPoints: [], recognizedLanguages: []}),
    }));
    const {recognize} = native.TextRecognition;
    recognize.mockResolvedValue({
      blocks: ios
        ? [{lines: [name]}, {lines: [date]}]
        : [{lines: [name, date]}],
    });

    expect(await device.recognizer.recognize(SOURCE.path)).toEqual({
      lines: [
        {...line('Name:'), words: [{text: 'Name:', frame}]},
        {...line('Date:'), words: [{text: 'Date:', frame}]},
      ],
    });
    expect(recognize).toHaveBeenCalledWith(SOURCE.uri, 'Latin');
  });

  test('a blank page has no lines, and an unreadable one fails', async () => {
    const code = ios ? 'Text Recognition' : 'Text recognition failed';
    native.TextRecognition.recognize
      .mockResolvedValueOnce({text: '', blocks: []})
      .mockRejectedValueOnce(rejection(code, 'The image could not be loaded'));
    const {recognize} = device.recognizer;

    expect(await recognize(SOURCE.path)).toEqual({lines: []});
    await expect(recognize(SOURCE.path)).rejects.toMatchObject({code});
  });
});

test('text that ML Kit cannot place still has a frame', async () => {
  const {device, native} = startPhone('android');
  native.TextRecognition.recognize.mockResolvedValue({
    blocks: [{lines: [{text: 'ID', elements: [{text: 'ID'}]}]}],
  });

  const frame = {left: 0, top: 0, width: 0, height: 0};
  expect(await device.recognizer.recognize(SOURCE.path)).toMatchObject({
    lines: [{text: 'ID', frame, words: [{text: 'ID', frame}]}],
  });
});

test.each([
  ['android', 34, {drawsFieldValues: false, drawsTypedText: false}],
  ['android', 35, {drawsFieldValues: true, drawsTypedText: false}],
  ['ios', null, {drawsFieldValues: true, drawsTypedText: true}],
])('the renderer of %s, API level %s, has %j', (platform, apiLevel, draws) => {
  expect(startPhone(platform, {apiLevel}).device.pdfRenderer).toMatchObject(
    draws,
  );
});
