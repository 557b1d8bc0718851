import strings from 'localization';
import IconButton from '../Button/IconButton';
import {Column, Row} from '../Layout/Layout';
import {Caption, Heading, Title} from '../Typography/Typography';
import styles from './styles';

/** A screen's title, large where there is no way back. Children are its actions. */
const TopBar = ({title, subtitle, small, onBack, children}) => {
  const Name = small || onBack ? Heading : Title;
  return (
    <Row gap={4} style={[styles.topBar, onBack && styles.withBack]}>
      {onBack && (
        <IconButton
          icon="chevronLeft"
          label={strings.general.back}
          onPress={onBack}
        />
      )}
      <Column grow>
        {title ? (
          <Name role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Name>
        ) : null}
        {subtitle ? (
          <Caption numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Caption>
        ) : null}
      </Column>
      <Row>{children}</Row>
    </Row>
  );
};

export default TopBar;
