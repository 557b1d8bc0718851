import {loadPagePicture} from 'store/actions';
import useQuery from './useQuery';

/** A query for a page's picture, 'thumbnail' or 'full': {path, width, height}. */
const usePagePicture = (
  {sourcePath, sourcePage, kind, turn, width, height},
  size,
) =>
  useQuery(loadPagePicture, {
    page: {sourcePath, sourcePage, kind, turn, width, height},
    size,
  });

export default usePagePicture;
