import {ScrollView, View} from 'react-native';
import strings from 'localization';
import Button from '../Button/Button';
import {Row} from '../Layout/Layout';
import {Body, Heading} from '../Typography/Typography';
import {Layer} from './Layers';
import styles from './styles';

/** A question with two answers. Mount it to ask. `danger` is for deleting only. */
const Confirm = ({
  title,
  message,
  confirmLabel,
  cancelLabel = strings.general.cancel,
  danger,
  busy,
  onConfirm,
  onCancel,
}) => (
  <Layer onClose={onCancel} animationIn="fadeIn" animationOut="fadeOut">
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onCancel}
      style={styles.dialog}>
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={styles.dialogBody}>
        <Heading role="heading">{title}</Heading>
        {message ? <Body color="quiet">{message}</Body> : null}
        <Row wrap gap={12} style={styles.answers}>
          <Button grow kind="outline" label={cancelLabel} onPress={onCancel} />
          <Button
            grow
            kind={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
        </Row>
      </ScrollView>
    </View>
  </Layer>
);

export default Confirm;
