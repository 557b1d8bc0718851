import {useState} from 'react';
import usePaper from './usePaper';

/** The page on show: the first one, unless `firstId` names another. */
const useOpenPage = (pages, firstId) => {
  const [pageId, open] = useState(firstId);
  const at = Math.max(
    0,
    pages.findIndex(({id}) => id === pageId),
  );
  return {at, open, paper: usePaper(pages[at])};
};

export default useOpenPage;
