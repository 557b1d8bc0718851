import {useMemo} from 'react';
import Screen from 'common/Screen/Screen';
import TopBar from 'common/Screen/TopBar';
import Zoomable from 'common/Zoomable/Zoomable';
import strings from 'localization';
import Area from '../PageCanvas/Area';
import {closeUp} from '../PageCanvas/focus';
import MarkedFormScreen from '../PageCanvas/MarkedFormScreen';
import Pager from '../PageCanvas/Pager';
import Paper from '../PageCanvas/Paper';
import PaperWait from '../PageCanvas/PaperWait';
import useOpenPage from '../PageCanvas/useOpenPage';
import styles from './styles';

export const Viewer = ({form, marks, pageId, boxes, onLeave}) => {
  const {at, open, paper} = useOpenPage(form.pages, pageId);
  const {page, size} = paper;
  const found = page.id === pageId && boxes?.length ? boxes : null;
  const focus = useMemo(
    () => found && {...closeUp(...[...found].reverse()), uncut: true},
    [found],
  );

  return (
    <Screen>
      <TopBar
        title={strings.pages.position(at + 1, form.pages.length)}
        subtitle={form.title}
        onBack={onLeave}
      />
      <Zoomable
        size={size}
        subject={page.id}
        focus={focus}
        overlay={<PaperWait paper={paper} />}
        controls={<Pager pages={form.pages} at={at} onOpen={open} />}>
        <Paper
          paper={paper}
          marks={marks.filter(mark => mark.pageId === page.id)}>
          {found?.map((box, index) => (
            <Area
              key={index}
              testID="found"
              box={box}
              size={size}
              style={styles.found}
            />
          ))}
        </Paper>
      </Zoomable>
    </Screen>
  );
};

const PageViewer = props => <MarkedFormScreen {...props} Body={Viewer} />;

export default PageViewer;
