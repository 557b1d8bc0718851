import IconButton from 'common/Button/IconButton';
import Icon from 'common/Icon/Icon';
import Touch from 'common/Touch/Touch';
import {Label} from 'common/Typography/Typography';
import Floating from 'common/Zoomable/Floating';
import strings from 'localization';
import {colors} from 'theme';
import {isEmptyText} from 'utils/marks/changes';
import {scaled} from 'utils/marks/handling';
import {isWriting} from 'utils/marks/looks';
import {toTick} from 'utils/marks/textBoxes';
import styles from './styles';

const STEP = 1.15;

const Tool = props => <IconButton size={20} {...props} />;

const Named = ({icon, label, onPress}) => (
  <Touch style={styles.textButton} onPress={onPress}>
    <Icon name={icon} size={18} />
    <Label maxFontSizeMultiplier={1.3}>{label}</Label>
  </Touch>
);

/** What can be done with the selected mark. */
const MarkTools = ({editor, signing}) => {
  const {selected: mark, page, field} = editor;
  const words = strings.editor;
  const resize = factor => () => editor.update(scaled(mark, factor, page));
  const wantsSignature = field?.isSignature && isEmptyText(mark);

  return (
    <Floating>
      <Tool icon="minus" label={words.smaller} onPress={resize(1 / STEP)} />
      <Tool icon="plus" label={words.larger} onPress={resize(STEP)} />
      {wantsSignature && (
        <Named icon="signature" label={words.sign} onPress={signing.sign} />
      )}
      {isWriting(mark) && !wantsSignature && (
        <Named
          icon="check"
          label={words.tick}
          onPress={() => editor.update(toTick(mark, page))}
        />
      )}
      {mark.type === 'signature' && (
        <Named
          icon="signature"
          label={words.change}
          onPress={() => signing.replace(mark)}
        />
      )}
      <Tool
        icon="trash2"
        color={colors.danger}
        label={words.delete}
        onPress={editor.removeSelected}
      />
      {!isWriting(mark) && (
        <Tool icon="x" label={words.deselect} onPress={() => editor.letGo()} />
      )}
    </Floating>
  );
};

export default MarkTools;
