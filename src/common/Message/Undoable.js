import strings from 'localization';
import Button from '../Button/Button';
import Notice from './Notice';

/** Something that the user has marked, with the way to take it back. */
const Undoable = ({text, onUndo}) => (
  <Notice tone="accent" icon="check" text={text}>
    {onUndo && (
      <Button kind="link" label={strings.general.undo} onPress={onUndo} />
    )}
  </Notice>
);

export default Undoable;
