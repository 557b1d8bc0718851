import {
  setCharacterSpacing,
  setTextRenderingMode,
  TextRenderingMode,
} from 'pdf-lib';
import {isUnclear} from 'readiness';
import {turnBox, turnSize} from 'utils/boxes';
import {linesOf} from '../device/recognizer';
import {grey, makeImage, plainImage} from '../fixtures/images';
import {makePdf} from '../fixtures/pdfs';
import {setUp} from './setUp';

const PRINTED = 'You must attach a copy of your photo ID and the receipt.';
const STAMP = 'Scanned with a scanner app for phones';
const PROSE = 'Please send this form to the office within ninety days.\n'
  .repeat(3)
  .trim();
const ANSWERS = 'Ada Lovelace, 12 Saint James Square, London\n'
  .repeat(4)
  .trim();

let app;
let recognize;
const readPdf = draw => app.read(makePdf(draw));
const readPhoto = (bytes = plainImage(120, 160, 'jpg')) =>
  app.read(bytes, {kind: 'image'});

const scanWith =
  text =>
  async ({scan, write}) => {
    await scan();
    write(text, 50, 700);
  };

beforeEach(() => {
  app = setUp();
  app.recognizer.willRead(PRINTED);
  recognize = jest.spyOn(app.recognizer, 'recognize');
});

afterEach(() => expect(app.files.pathsIn('/cache')).toEqual([]));

describe('a PDF page goes to OCR', () => {
  test('when it is only a picture, and keeps its size in points', async () => {
    expect(await readPdf(({scan}) => scan())).toMatchObject({
      text: PRINTED,
      confidence: 0.95,
      lines: [{box: {x: 0.1, y: 0.05}}],
      width: 600,
      height: 800,
    });
    expect(recognize).toHaveBeenCalledTimes(1);
  });

  describe.each([
    ['a stamp', STAMP],
    ['answers', ANSWERS],
  ])('when its text is only %s on a scan', (_, typed) => {
    test('and both are kept', async () => {
      expect((await readPdf(scanWith(typed))).text).toBe(
        `${PRINTED}\n${typed}`,
      );
    });

    test('and it is unclear when the scan cannot be read', async () => {
      app.recognizer.willRead('');
      expect(isUnclear(await readPdf(scanWith(typed)))).toBe(true);
    });
  });

  test('where a middling confidence still counts', async () => {
    app.recognizer.willRead(picture => ({
      lines: linesOf(PRINTED, picture, 0.5),
    }));
    expect(await readPdf(scanWith(STAMP))).toMatchObject({
      text: `${PRINTED}\n${STAMP}`,
      confidence: 0.5,
      turn: 0,
    });
  });

  test.each([0.05, 18])(
    'when it is a stamped scan at %f times the usual size',
    async scale => {
      const {text} = await readPdf(async pens => {
        await scanWith(STAMP)(pens);
        pens.page.scale(scale, scale);
      });
      expect(text).toBe(`${PRINTED}\n${STAMP}`);
    },
  );

  test('where typed words win over what OCR makes of them', async () => {
    app.recognizer.willRead(`Ade Lovelaee\n${PRINTED}`);
    const {text} = await readPdf(async ({scan, write}) => {
      await scan();
      write('Ada Lovelace', 60, 53, {size: 14});
    });
    expect(text).toBe(`Ada Lovelace\n${PRINTED}`);
  });

  test('where filled fields are kept, and do not make it a read page', async () => {
    const filled = async ({pdf, page, scan}) => {
      await scan();
      const field = pdf.getForm().createTextField('address');
      field.setText('12 Saint James Square, London');
      field.addToPage(page, {x: 50, y: 100});
    };
    expect((await readPdf(filled)).text).toBe(
      `${PRINTED}\n12 Saint James Square, London`,
    );
    app.recognizer.willRead('');
    expect(isUnclear(await readPdf(filled))).toBe(true);
  });

  test('when its words are drawn as outlines', async () => {
    const {text} = await readPdf(({page, write}) => {
      for (let letter = 0; letter < 400; letter++) {
        page.drawCircle({x: 50 + letter, y: 400 + Math.sin(letter), size: 3});
      }
      write('Page 1 of 1, revised in March', 50, 780);
    });
    expect(text).toContain(PRINTED);
  });

  test('when its font has a bad map', async () => {
    const shifted = PROSE.replace(/[A-Za-z]/g, letter =>
      String.fromCharCode(letter.charCodeAt(0) - 29),
    );
    const {text} = await readPdf(async ({pdf, write}) => {
      write(shifted, 50, 400);
      write('6LJQ KHUH', 50, 600, {font: await pdf.embedFont('Courier')});
    });
    expect(text).toBe(PRINTED);
  });

  test('when spaced letters hide where its words end', async () => {
    const {text} = await readPdf(({page, write}) => {
      write(PROSE, 50, 600);
      page.pushOperators(setCharacterSpacing(1.3));
      write(PRINTED, 50, 400);
    });
    expect(text).toBe(`${PRINTED}\n${PROSE}`);
  });
});

describe('a PDF page keeps its own text', () => {
  const scanWithLayer = text => async pens => {
    pens.page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
    await pens.scan();
    pens.write(text);
  };

  test('when a scanner has already read it', async () => {
    const layer = `${PROSE}\n`.repeat(8).trim();
    expect(await readPdf(scanWithLayer(layer))).toMatchObject({
      text: layer,
      confidence: 1,
    });
    expect(recognize).not.toHaveBeenCalled();
  });

  test('when that is short and OCR finds nothing more', async () => {
    app.recognizer.willRead('');
    expect(await readPdf(scanWithLayer(PROSE))).toMatchObject({
      text: PROSE,
      confidence: 1,
    });
  });

  test('when its only picture is a logo', async () => {
    const {text} = await readPdf(async ({scan, write}) => {
      await scan({x: 450, y: 700, width: 100, height: 60});
      write('This page is left blank.');
    });
    expect(text).toBe('This page is left blank.');
    expect(recognize).not.toHaveBeenCalled();
  });
});

describe('a photo', () => {
  const garbage = picture => ({
    lines: linesOf('ajq uo1u pue wuoj s1yt pues aseald', picture, 0.3),
  });

  // What a phone's recognizer gives for a sheet that lies turned by `angle`.
  const lyingAt = angle => picture => {
    const turn = (angle + 360) % 360;
    const sheet = turnSize(picture, turn);
    const turned = ({frame, ...rest}) => {
      const {x, y, w, h} = turnBox(
        {
          x: frame.left / sheet.width,
          y: frame.top / sheet.height,
          w: frame.width / sheet.width,
          h: frame.height / sheet.height,
        },
        turn,
      );
      const {width, height} = picture;
      return {
        ...rest,
        frame: {
          left: x * width,
          top: y * height,
          width: w * width,
          height: h * height,
        },
      };
    };
    return {
      lines: linesOf(`${PRINTED}\nSignature:`, sheet).map(line => ({
        ...turned(line),
        angle,
        words: line.words.map(turned),
      })),
    };
  };

  test.each([
    [90, 270],
    [-90, 90],
    [180, 180],
    [-180, 180],
  ])(
    'whose writing runs at %i degrees needs a turn of %i, after one read',
    async (angle, turn) => {
      app.recognizer.willRead(lyingAt(angle));
      expect(await readPhoto()).toMatchObject({
        turn,
        width: 120,
        lines: [{text: PRINTED, box: {x: 0.1, y: 0.05}}, {text: 'Signature:'}],
      });
      expect(recognize).toHaveBeenCalledTimes(1);
    },
  );

  test.each([
    [180, 1],
    [90, 2],
    [270, 3],
  ])('that reads only at %i degrees is turned so', async (turn, poorReads) => {
    app.recognizer.willRead(...Array(poorReads).fill(garbage), PRINTED);
    expect(await readPhoto()).toMatchObject({
      turn,
      text: PRINTED,
      lines: [{box: {x: 0.1, y: 0.05}}],
    });
    expect(recognize).toHaveBeenCalledTimes(poorReads + 1);
  });

  test('that reads badly every way stays as it is, and is unclear', async () => {
    app.recognizer.willRead(garbage);
    const reading = await readPhoto();
    expect(reading.turn).toBe(0);
    expect(isUnclear(reading)).toBe(true);
  });

  test('has its tick boxes and table borders told from letters', async () => {
    app.recognizer.willRead(
      '[J Receipt enclosed\n| confirm these details\nName | Date',
    );
    expect((await readPhoto()).text).toBe(
      '☐ Receipt enclosed\nI confirm these details\nName\nDate',
    );
  });

  test('is dark by the ground under its text, not by the desk', async () => {
    const sheetOnDesk = makeImage(120, 160, 'jpg', (x, y) =>
      grey(y < 40 ? 230 : 20),
    );
    expect((await readPhoto(sheetOnDesk)).dark).toBe(false);
    expect((await readPhoto(plainImage(120, 160, 'jpg', 20))).dark).toBe(true);
  });

  test('passes on a failure of the recognizer', async () => {
    app.recognizer.willRead('', new Error('No model'));
    await expect(readPhoto()).rejects.toThrow('No model');
  });
});
