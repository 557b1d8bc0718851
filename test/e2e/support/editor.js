import {expect} from '@playwright/test';

const SCRAWL = Array.from({length: 25}, (_, at) => [
  0.15 + 0.028 * at + 0.05 * Math.cos(at * 0.9),
  0.5 + 0.2 * Math.sin(at * 0.9) * (1 - at / 40),
]);

/** The editor and the Signature Pad as a person uses them. Spots are [x, y] in 0-1 of a part. */
export const driveEditor = (app, page) => {
  /** Where a part is once the page has stopped gliding. */
  const boxOf = async part => {
    let box = null;
    await expect(async () => {
      const before = box;
      box = await part.boundingBox();
      expect(before ?? 'unseen').toEqual(box);
    }).toPass({intervals: [120]});
    return box;
  };

  const pointsOn = async (part, spots) => {
    const {x, y, width, height} = await boxOf(part);
    return spots.map(([across, down]) => [
      x + across * width,
      y + down * height,
    ]);
  };

  const trace = async ([first, ...rest], steps = 1) => {
    await page.mouse.move(...first);
    await page.mouse.down();
    for (const point of rest) {
      await page.mouse.move(...point, {steps});
    }
    await page.mouse.up();
  };

  const editor = {
    boxOf,
    paper: app.part('paper'),
    strip: app.part('field-strip'),
    input: page.getByPlaceholder('Type here'),
    signature: page.getByRole('img', {name: 'Your signature'}),

    ready: () => expect(app.part('page-picture')).toBeVisible(),

    open: async () => {
      await app.tap('Open editor');
      await editor.ready();
    },

    tapOn: async (part, spot = [0.5, 0.5]) =>
      trace(await pointsOn(part, [spot])),

    drawOn: async (part, spots) => trace(await pointsOn(part, spots), 2),

    dragBy: async (part, dx, dy) => {
      const [[x, y]] = await pointsOn(part, [[0.5, 0.5]]);
      await trace(
        [
          [x, y],
          [x + dx, y + dy],
        ],
        8,
      );
    },

    /** Touches the screen. Each frame lists where the fingers are, as [x, y] in points. */
    touch: async frames => {
      const session = await page.context().newCDPSession(page);
      const send = (type, fingers) =>
        session.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: fingers.map(([x, y], id) => ({x, y, id})),
        });
      for (const [at, fingers] of frames.entries()) {
        await send(at ? 'touchMove' : 'touchStart', fingers);
      }
      await send('touchEnd', []);
      await session.detach();
    },

    /** Writes in a new text box at a spot of the page. */
    write: async (spot, text) => {
      await editor.tapOn(editor.paper, spot);
      await editor.input.fill(text);
      await app.tap('Finish typing');
    },

    /** On the Signature Pad: draws a signature and saves it. */
    drawSignature: async label => {
      await editor.drawOn(app.part('signature-pad'), SCRAWL);
      if (label) {
        await app.field('Label').fill(label);
      }
      await app.tap('Save');
      await expect(app.part('signature-pad')).toBeHidden();
    },

    /** In the editor: places the saved signature, drawing it first if there is none. */
    sign: async () => {
      await editor.ready();
      await app.tap('Signature');
      const pad = app.part('signature-pad');
      await expect(pad.or(app.button('Change'))).toBeVisible();
      if (await pad.isVisible()) {
        await editor.drawSignature();
      }
      await expect(app.button('Change')).toBeVisible();
    },

    done: async () => {
      await app.tap('Done');
      await expect(app.part('next-step')).toBeVisible();
    },
  };
  return editor;
};
