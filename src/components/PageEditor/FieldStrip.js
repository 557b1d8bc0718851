import IconButton from 'common/Button/IconButton';
import Icon from 'common/Icon/Icon';
import {Row} from 'common/Layout/Layout';
import Touch from 'common/Touch/Touch';
import {Note} from 'common/Typography/Typography';
import strings from 'localization';
import {colors} from 'theme';
import styles from './styles';

const Words = props => (
  <Note
    color="attention"
    numberOfLines={2}
    maxFontSizeMultiplier={1.4}
    style={styles.stripText}
    {...props}
  />
);

/** Steps through the fields that are still to review. */
const FieldStrip = ({editor}) => {
  const {draft, field} = editor;
  const left = draft.fields.filter(({open}) => open).length;

  if (!left) {
    return (
      draft.fields.length > 0 && (
        <Row testID="field-strip" style={[styles.strip, styles.stripDone]}>
          <Icon name="check" size={18} color={colors.accent} />
          <Words color="accent">{strings.editor.noFieldsLeft}</Words>
        </Row>
      )
    );
  }

  return (
    <Row gap={0} testID="field-strip" style={styles.strip}>
      <Touch
        style={styles.stripLabel}
        onPress={() =>
          field?.open ? editor.goToField(field) : editor.nextField()
        }>
        <Words aria-live="polite">
          {field
            ? strings.editor.field(
                draft.fields.indexOf(field) + 1,
                draft.fields.length,
                field.label,
              )
            : strings.editor.fieldsLeft(left)}
        </Words>
      </Touch>
      {field?.open && (
        <Touch style={styles.textButton} onPress={editor.callFine}>
          <Words>{strings.editor.fine}</Words>
        </Touch>
      )}
      <IconButton
        icon="chevronRight"
        size={20}
        color={colors.attention}
        label={strings.editor.nextField}
        disabled={!editor.hasNextField}
        onPress={editor.nextField}
      />
    </Row>
  );
};

export default FieldStrip;
