export const isFlagged = ({readState, markedFine}) =>
  readState === 'unclear' && !markedFine;

export const countRead = pages =>
  pages.filter(({readState}) => readState !== 'pending').length;
