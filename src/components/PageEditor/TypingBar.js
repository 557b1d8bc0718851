import {useEffect, useRef} from 'react';
import {TextInput} from 'react-native';
import IconButton from 'common/Button/IconButton';
import fieldStyles from 'common/Field/styles';
import {Column, Row} from 'common/Layout/Layout';
import {Caption} from 'common/Typography/Typography';
import strings from 'localization';
import {colors} from 'theme';
import {canPrint} from 'utils/marks/lettering';
import styles from './styles';

/**
 * Text is typed here, at a size that can be read and edited at any zoom, and
 * appears on the page as it will print. One input serves field after field, so
 * the keyboard stays up.
 */
const TypingBar = ({editor}) => {
  const {selected, field, visit} = editor;
  const input = useRef(null);
  const goesOn = Boolean(field) && editor.hasNextField;
  const finish = () => editor.letGo();

  useEffect(() => {
    input.current.focus();
  }, [visit]);

  return (
    <Column gap={6} style={styles.typing}>
      {!canPrint(selected.text) && (
        <Caption role="alert" color="card" maxFontSizeMultiplier={1.3}>
          {strings.editor.unprintable}
        </Caption>
      )}
      <Row>
        <TextInput
          ref={input}
          aria-label={field?.label || strings.editor.text}
          placeholder={strings.editor.typeHere}
          placeholderTextColor={colors.quiet}
          value={selected.text}
          autoCorrect={false}
          disableFullscreenUI
          enterKeyHint={goesOn ? 'next' : 'done'}
          submitBehavior="submit"
          blurOnSubmit={false}
          style={[fieldStyles.box, fieldStyles.text, styles.input]}
          onChangeText={editor.type}
          onSubmitEditing={goesOn ? editor.nextField : finish}
        />
        <IconButton
          icon="chevronDown"
          color={colors.card}
          label={strings.editor.finishTyping}
          style={styles.finish}
          onPress={finish}
        />
      </Row>
    </Column>
  );
};

export default TypingBar;
