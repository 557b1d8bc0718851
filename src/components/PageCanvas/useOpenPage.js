import {useState} from 'react';
import usePagePicture from 'hooks/usePagePicture';
import usePaper from './usePaper';

/** The page on show: the first one, unless `firstId` names another. */
const useOpenPage = (pages, firstId) => {
  const [pageId, open] = useState(firstId);
  const at = Math.max(
    0,
    pages.findIndex(({id}) => id === pageId),
  );
  const paper = usePaper(pages[at]);
  // Once this page shows, the next one is drawn ahead into the cache.
  usePagePicture((paper.picture && pages[at + 1]) || pages[at], 'full');
  return {at, open, paper};
};

export default useOpenPage;
