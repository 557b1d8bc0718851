import {Column} from '../Layout/Layout';
import {Label, Note} from '../Typography/Typography';

/** A control with its label above and its error beside it. */
const Field = ({label, error, children, style}) => (
  <Column gap={6} style={style}>
    <Label>{label}</Label>
    {children}
    {error ? (
      <Note color="attention" role="alert">
        {error}
      </Note>
    ) : null}
  </Column>
);

export default Field;
