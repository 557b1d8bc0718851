import dayjs from 'dayjs';

export const now = () => new Date().toISOString();

/** A calendar day as it is stored: the local year, month and day. */
export const toDay = date => dayjs(date).format('YYYY-MM-DD');

/** Lets touches and drawing through in the middle of long work. */
export const breathe = () => new Promise(resolve => setTimeout(resolve, 0));

const LONGEST_HOLD_MS = 32;

/** For a loop of steps that may be short: the `pause` it gives breathes once two frames have passed. */
export const createPacer = () => {
  let heldSince = Date.now();
  return async () => {
    if (Date.now() - heldSince > LONGEST_HOLD_MS) {
      await breathe();
      heldSince = Date.now();
    }
  };
};
