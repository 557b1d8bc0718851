import Button from 'common/Button/Button';
import IconButton from 'common/Button/IconButton';
import {Column, Row} from 'common/Layout/Layout';
import {Label} from 'common/Typography/Typography';
import strings from 'localization';
import styles from './styles';

const Step = ({onPress, ...props}) => (
  <IconButton size={22} disabled={!onPress} onPress={onPress} {...props} />
);

const EditorBar = ({title, onUndo, onRedo, saving, onDone, onClose}) => (
  <Row gap={0} style={styles.topBar}>
    <IconButton icon="x" label={strings.editor.close} onPress={onClose} />
    <Column grow>
      <Label role="heading" maxFontSizeMultiplier={1.3}>
        {title}
      </Label>
    </Column>
    <Step icon="undo2" label={strings.general.undo} onPress={onUndo} />
    <Step icon="redo2" label={strings.editor.redo} onPress={onRedo} />
    <Button
      label={strings.general.done}
      busy={saving}
      style={styles.done}
      onPress={onDone}
    />
  </Row>
);

export default EditorBar;
