import dayjs from 'dayjs';

export const now = () => new Date().toISOString();

/** A calendar day as it is stored: the local year, month and day. */
export const toDay = date => dayjs(date).format('YYYY-MM-DD');

/** Lets touches and drawing through in the middle of long work. */
export const breathe = () => new Promise(resolve => setTimeout(resolve, 0));
