import {readShades} from 'services/pictures/shades';
import {clamp} from 'utils/boxes';
import {quantile} from './geometry';

// So small that letters melt into their ground.
const EDGE = 48;
const DARK = 100;

const cellOf = (share, cells) => clamp(Math.floor(share * cells), 0, cells - 1);

/** Whether the ground under the text is dark. The desk around a sheet has no say. */
export const isDark = async (tools, picture, runs) => {
  const {width, height, shades} = await readShades(tools, picture.path, EDGE);
  const underText = runs.map(
    ({x, y}) =>
      shades[
        cellOf(y / picture.height, height) * width +
          cellOf(x / picture.width, width)
      ],
  );
  return quantile(runs.length ? underText : shades, 0.5) < DARK;
};
