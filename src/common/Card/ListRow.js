import useLayout from 'hooks/useLayout';
import {colors} from 'theme';
import Icon from '../Icon/Icon';
import IconTile from '../Icon/IconTile';
import {Column, Row} from '../Layout/Layout';
import Touch from '../Touch/Touch';
import {Caption, Label} from '../Typography/Typography';
import styles from './styles';

/**
 * A row to tap. With a `tone` its icon sits on a tile. `badge` is part of the
 * row; `action` is a control of its own beside it.
 */
const ListRow = ({
  icon,
  tone,
  label,
  hint,
  color = 'ink',
  badge,
  endIcon,
  action,
  ...props
}) => {
  const {largeText} = useLayout();
  return (
    <Row gap={0}>
      <Touch style={styles.row} {...props}>
        {icon &&
          (tone ? (
            <IconTile name={icon} tone={tone} />
          ) : (
            <Icon name={icon} color={colors[color]} />
          ))}
        <Column grow>
          <Label color={color}>{label}</Label>
          {hint ? (
            <Caption numberOfLines={largeText ? 3 : 1}>{hint}</Caption>
          ) : null}
          {largeText && <Row>{badge}</Row>}
        </Column>
        {!largeText && badge}
        {endIcon && <Icon name={endIcon} color={colors[color]} />}
      </Touch>
      {action}
    </Row>
  );
};

export default ListRow;
