import {useRef} from 'react';
import usePen from 'common/Strokes/usePen';
import WetStroke from 'common/Strokes/WetStroke';
import {contentPoint} from 'common/Zoomable/camera';
import ZoomStage from 'common/Zoomable/ZoomStage';
import {clamp} from 'utils/boxes';
import {holds, longEdgeOf, withLongEdge} from 'utils/marks/frames';
import {dragged} from 'utils/marks/handling';
import {isFreehand, opacityOf} from 'utils/marks/looks';
import {freehand, penFor} from 'utils/marks/newMarks';
import Area from '../PageCanvas/Area';
import Paper from '../PageCanvas/Paper';
import PaperWait from '../PageCanvas/PaperWait';
import {isSigned} from './fields';
import Hint from './Hint';
import Selected from './Selected';
import styles from './styles';
import {tapPage, WHOLE_PAGE} from './tapPage';
import useMarkGestures from './useMarkGestures';

const EditorCanvas = ({editor, signing, zoom, controls}) => {
  const {paper, page, marks, fields, selected, tool} = editor;
  const {size} = paper;
  const selectedView = useRef(null);
  const drawing = isFreehand({type: tool});
  const nib = penFor(page, tool);

  const pen = usePen({
    enabled: drawing,
    testID: 'page-pen',
    onStroke: stroke => {
      const view = zoom.current();
      const points = stroke.map(([x, y]) =>
        contentPoint(zoom.stage, view, {x, y}),
      );
      if (points.some(point => holds(WHOLE_PAGE, point))) {
        const onPage = points.map(({x, y}) => [clamp(x, 0, 1), clamp(y, 0, 1)]);
        editor.put(freehand(page, tool, onPage));
      }
    },
  });

  const {gestures, grip} = useMarkGestures({
    enabled: !drawing,
    zoom,
    size,
    selected,
    onTap: (point, view) =>
      tapPage(
        {editor, signing},
        contentPoint(zoom.stage, view, point),
        withLongEdge(size, longEdgeOf(size) * view.scale),
      ),
    onDrag: drag => selectedView.current?.preview(drag),
    onDrop: drag => {
      selectedView.current?.preview(null);
      editor.update(dragged(selected, drag, page));
    },
  });

  return (
    <ZoomStage
      zoom={zoom}
      gestures={[pen.gesture, ...gestures]}
      heldBy={[pen.drawing, grip]}
      controls={controls}
      overlay={
        <>
          {drawing && (
            <WetStroke
              pen={pen}
              size={nib.size * longEdgeOf(size)}
              scale={zoom.scale}
              color={nib.color}
              opacity={opacityOf(nib)}
            />
          )}
          <Hint editor={editor} />
          <PaperWait paper={paper} />
        </>
      }>
      <Paper paper={paper} marks={marks.filter(({id}) => id !== selected?.id)}>
        {paper.tickBoxes.map((box, at) => (
          <Area key={at} box={box} size={size} style={styles.tickBox} />
        ))}
        {fields
          .filter(field => field.open && !isSigned(field.blank, marks))
          .map(field => (
            <Area
              key={field.id}
              testID="open-field"
              box={field.blank}
              size={size}
              style={field === editor.field ? styles.thisField : styles.field}
            />
          ))}
      </Paper>
      {selected && (
        <Selected
          key={selected.id}
          ref={selectedView}
          mark={selected}
          paper={paper}
          scale={zoom.scale}
        />
      )}
    </ZoomStage>
  );
};

export default EditorCanvas;
