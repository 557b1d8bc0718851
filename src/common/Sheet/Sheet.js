import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useLayout from 'hooks/useLayout';
import strings from 'localization';
import IconButton from '../Button/IconButton';
import {Column, Row} from '../Layout/Layout';
import {Heading} from '../Typography/Typography';
import {Layer} from './Layers';
import styles from './styles';

/**
 * Rises from the bottom of a phone and sits in the middle of a tablet. Mount it
 * to open it. Its children are drawn outside the screen's navigation context.
 */
const Sheet = ({title, lead, badge, footer, onClose, children}) => {
  const insets = useSafeAreaInsets();
  const {split, largeText, short} = useLayout();
  // Where height is scarce, fixed buttons would leave no room for the content.
  const footerScrolls = largeText || short;

  return (
    <Layer
      onClose={onClose}
      animationIn={split ? 'fadeIn' : 'slideInUp'}
      animationOut={split ? 'fadeOut' : 'slideOutDown'}
      style={!split && styles.atBottom}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          {marginTop: insets.top + 16},
          split
            ? [styles.floating, {marginBottom: insets.bottom + 16}]
            : {paddingBottom: insets.bottom},
        ]}>
        <Row gap={12} style={styles.head}>
          {lead}
          <Column grow>
            <Heading role="heading" maxFontSizeMultiplier={1.4}>
              {title}
            </Heading>
            {largeText && <Row>{badge}</Row>}
          </Column>
          {!largeText && badge}
          <IconButton
            icon="x"
            size={20}
            label={strings.general.close}
            onPress={onClose}
          />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.body}>
          {children}
          {footerScrolls && footer}
        </ScrollView>
        {footer && !footerScrolls && (
          <View style={styles.footer}>{footer}</View>
        )}
      </View>
    </Layer>
  );
};

export default Sheet;
