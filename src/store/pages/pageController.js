export const loadPagePicture = ({pagePictures}, {page, size}) =>
  pagePictures.get(page, size);

export const loadPageText = ({db}, pageId) => db.pages.textOf(pageId);

export const turnPage = ({pages}, page) => pages.turn(page);

export const movePage = ({pages}, {page, step}) => pages.move(page, step);

export const removePage = ({pages}, page) => pages.remove(page);

export const retakePage = ({pages}, {page, source}) =>
  pages.retake(page, source);

export const readPageAgain = ({pages}, page) => pages.readAgain(page);

export const markPageFine = ({pages}, {page, fine}) =>
  pages.markFine(page, fine);

export const markFields = ({pages}, {page, keys, fine}) =>
  pages.markFields(page, keys, fine);
