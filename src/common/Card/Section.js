import {Column, Row} from '../Layout/Layout';
import {Strong} from '../Typography/Typography';
import styles from './styles';

const Section = ({title, action, children}) => (
  <Column>
    <Row spread wrap style={styles.sectionHead}>
      <Strong role="heading" aria-level={2}>
        {title}
      </Strong>
      {action}
    </Row>
    {children}
  </Column>
);

export default Section;
