import IconTile from 'common/Icon/IconTile';
import {Column, Row} from 'common/Layout/Layout';
import {Label, Note} from 'common/Typography/Typography';
import styles from './styles';

const Point = ({icon, title, text}) => (
  <Row gap={12} style={styles.point}>
    <IconTile name={icon} />
    <Column grow gap={2}>
      <Label>{title}</Label>
      <Note>{text}</Note>
    </Column>
  </Row>
);

export default Point;
