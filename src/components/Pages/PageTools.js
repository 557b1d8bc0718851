import ToolButton from 'common/Button/ToolButton';
import {Row} from 'common/Layout/Layout';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import styles from './styles';
import Thumbnail from './Thumbnail';

/** A large view of one of `pages`, with the tools to turn, move and remove it. */
const PageTools = ({page, pages, turnAction, moveAction, onRemove}) => {
  const turn = useRequest(turnAction);
  const move = useRequest(moveAction);
  const at = pages.indexOf(page);
  const moveBy = step => ({
    disabled: !pages[at + step],
    onPress: () => move.run({page, step}),
  });
  const tools = {
    turn: {icon: 'rotateCw', onPress: () => turn.run(page)},
    earlier: {icon: 'arrowLeft', ...moveBy(-1)},
    later: {icon: 'arrowRight', ...moveBy(1)},
    remove: {icon: 'trash2', disabled: !onRemove, onPress: onRemove},
  };

  return (
    <>
      <Thumbnail page={page} size="full" style={styles.preview} />
      <Row gap={0} style={styles.tools}>
        {Object.entries(tools).map(([name, tool]) => (
          <ToolButton
            key={name}
            label={strings.pages[name]}
            style={styles.tool}
            {...tool}
          />
        ))}
      </Row>
    </>
  );
};

export default PageTools;
