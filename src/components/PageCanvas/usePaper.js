import {useMemo} from 'react';
import {PixelRatio} from 'react-native';
import useQuery from 'hooks/useQuery';
import {loadPaper} from 'store/actions';
import {withLongEdge} from 'utils/marks/frames';

// A page is laid out with as many pixels as its picture has, and only scaled from
// there. That keeps it sharp, and no zoom makes the bitmap of its marks any larger.
export const paperEdge = () => 2400 / PixelRatio.get();

/** What it takes to show a page. `size` is the one that it is laid out at. */
const usePaper = stored => {
  const {id, sourcePath, turn, readState} = stored;
  const version = [id, sourcePath, turn].join();
  const query = useQuery(loadPaper, {pageId: id, version, readState});
  const loaded = query.value?.version === version ? query.value : null;

  // Until it has been read, a page's row has the size of its file's first page.
  const {width, height} =
    (readState === 'pending' && loaded?.picture) || stored;
  const size = useMemo(
    () => withLongEdge({width, height}, paperEdge()),
    [width, height],
  );

  return {
    values: [],
    tickBoxes: [],
    placesToSign: [],
    ...loaded,
    page: {...stored, width, height},
    size,
    error: query.error,
    retry: query.retry,
  };
};

export default usePaper;
