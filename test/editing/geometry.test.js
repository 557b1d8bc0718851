import fc from 'fast-check';
import {openFields} from 'readiness';
import {showing, withinLimits, zoomedAt} from 'common/Zoomable/camera';
import {reverseTurn, turnBox, turnSize} from 'utils/boxes';
import {holds, turnMark} from 'utils/marks/frames';
import {dragged, findAt, gripsOf, scaled} from 'utils/marks/handling';
import {widthOf, wrap} from 'utils/marks/lettering';
import {inkOn, lookOf} from 'utils/marks/looks';
import {freehand, signatureAt, textAt, textOn} from 'utils/marks/newMarks';
import {toTick, withText} from 'utils/marks/textBoxes';
import {writing, ZIGZAG} from './support';

fc.configureGlobal({seed: 1, numRuns: 200});

const A4 = {id: 'page', width: 595, height: 842, textTurn: 0};
const SIGNATURE = {strokes: [ZIGZAG], aspectRatio: 3};

const between = (low, high) =>
  fc.integer({min: low * 1000, max: high * 1000}).map(value => value / 1000);
const turns = fc.constantFrom(0, 90, 180, 270);
const points = fc.record({x: between(0, 1), y: between(0, 1)});
const pages = fc
  .record({
    width: between(400, 900),
    height: between(400, 900),
    textTurn: turns,
  })
  .map(shape => ({...A4, ...shape}));
const words = fc
  .array(fc.constantFrom('I', 'Łukasz', 'Nguyễn', 'Иван', '12/03/2027'), {
    minLength: 1,
  })
  .map(list => list.join(' '));
const makers = fc.constantFrom(
  (page, point) => writing(page, 'Two words', point),
  (page, point) => toTick(textAt(page, point), page),
  (page, point) => signatureAt(page, {point}, SIGNATURE),
  page => freehand(page, 'ink', ZIGZAG),
);

const holdsFor = (...parts) => fc.assert(fc.property(...parts));

const expectOnPage = ({x, y, w, h}) => {
  expect(Math.min(x, y)).toBeGreaterThan(-1e-9);
  expect(Math.min(w, h)).toBeGreaterThan(0);
  expect(Math.max(x + w, y + h)).toBeLessThan(1 + 1e-9);
};

test('a mark stays on its page however it is placed, dragged and resized', () => {
  const drags = fc.record({dx: between(-2, 2), dy: between(-2, 2)});
  holdsFor(
    pages,
    points,
    makers,
    turns,
    drags,
    (page, point, make, turn, drag) => {
      const mark = turnMark(make(page, point), turn);
      const shown = turnSize(page, turn);
      expectOnPage(mark);
      expectOnPage(scaled(mark, 1.15, shown));
      for (const {name: grip} of [{name: 'body'}, ...gripsOf(mark)]) {
        expectOnPage(dragged(mark, {...drag, grip}, shown));
      }
    },
  );
});

test('turning a page leaves its text broken at the same words', () =>
  holdsFor(pages, points, words, turns, (page, point, text, turn) => {
    const mark = writing(page, text, point);
    expect(lookOf(turnMark(mark, turn), turnSize(page, turn)).lines).toEqual(
      lookOf(mark, page).lines,
    );
  }));

test('wrapping loses no letter and overruns no line', () =>
  holdsFor(words, between(1.1, 30), (text, room) => {
    const lines = wrap(text, room);
    expect(lines.join('').replace(/ /g, '')).toBe(text.replace(/ /g, ''));
    expect(Math.max(...lines.map(widthOf))).toBeLessThan(room + 0.001);
  }));

test('an answer settles its own field and not the next, whichever way the print runs', () =>
  holdsFor(pages, page => {
    const fields = [0.3, 0.32].map(y => {
      const box = turnBox(
        {x: 0.2, y, w: 0.6, h: 0.016},
        reverseTurn(page.textTurn),
      );
      return {key: String(y), box, blank: box};
    });
    const mark = withText(textOn(page, fields[0].blank), 'Answer', page);
    expect(
      openFields({...page, findings: {fields}, fineFields: []}, [mark]),
    ).toEqual([fields[1]]);
  }));

test('a long answer shrinks to its blank before it takes a second line, and grows back', () => {
  const empty = textOn(A4, {x: 0.2, y: 0.3, w: 0.2, h: 0.014});
  const long = withText(empty, '12 Long Acre Road, Northgate', A4);
  expect(long.size).toBeLessThan(empty.size);
  expect(lookOf(long, A4).lines).toHaveLength(1);
  const longer = withText(long, long.text.repeat(2), A4);
  expect(lookOf(longer, A4).lines).toHaveLength(2);
  expect(withText(longer, '12', A4)).toMatchObject({
    size: empty.size,
    y: expect.closeTo(empty.y, 9),
  });
});

test('a free text box grows with its text until a handle sets its width', () => {
  const grown = withText(writing(A4, 'One'), 'One two three', A4);
  expect(lookOf(grown, A4).lines).toEqual(['One two three']);
  const narrowed = dragged(grown, {grip: 'end', dx: -0.03, dy: 0}, A4);
  expect(
    lookOf(withText(narrowed, 'One two three four', A4), A4).lines,
  ).toEqual(['One two', 'three four']);
});

test('a tick is centred where the page was tapped', () => {
  const {x, y, w, h} = toTick(textAt(A4, {x: 0.4, y: 0.7}), A4);
  expect([x + w / 2, y + h / 2]).toEqual([
    expect.closeTo(0.4, 6),
    expect.closeTo(0.7, 6),
  ]);
});

test('ink is picked by its line, not by its box', () => {
  const ink = freehand(A4, 'ink', ZIGZAG);
  expect(findAt([ink], {x: 0.2, y: 0.5}, A4, 10)).toBe(ink);
  expect(findAt([ink], {x: 0.3, y: 0.58}, A4, 10)).toBeUndefined();
  const turned = turnMark(ink, 90);
  expect(findAt([turned], {x: 0.5, y: 0.2}, turnSize(A4, 90), 10)).toBe(turned);
});

test('marks on a dark page get light ink', () => {
  const dark = {...A4, dark: true};
  expect(writing(dark, 'Text').color).toBe(inkOn(dark));
  expect(inkOn(dark)).not.toBe(inkOn(A4));
});

describe('the view', () => {
  const stage = {
    content: {width: 600, height: 800},
    viewport: {width: 360, height: 200},
  };
  const views = fc
    .record({
      x: between(-3000, 500),
      y: between(-3000, 500),
      scale: between(0.01, 9),
    })
    .map(view => withinLimits(stage, view));

  test('brings any spot into sight, even above a keyboard', () =>
    holdsFor(
      views,
      points,
      fc.constantFrom(undefined, 1.3),
      (from, point, scale) => {
        const view = showing(stage, from, {
          boxes: [{...point, w: 0, h: 0}],
          scale,
        });
        const seen = {
          x: view.x + point.x * 600 * view.scale,
          y: view.y + point.y * 800 * view.scale,
        };
        expect(holds({x: 0, y: 0, w: 360, h: 140}, seen)).toBe(true);
      },
    ));

  test('zooms around the fingers', () => {
    const view = zoomedAt(stage, {x: -100, y: -100, scale: 1}, 2, {
      x: 50,
      y: 80,
    });
    expect(view).toEqual({x: -250, y: -280, scale: 2});
  });
});
