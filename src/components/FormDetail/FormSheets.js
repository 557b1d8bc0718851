import strings from 'localization';
import {attachFiles} from 'store/actions';
import AttachmentSheet, {RemoveAttachment} from '../Checklist/AttachmentSheet';
import FieldsSheet from '../Checklist/FieldsSheet';
import SignatureSheet from '../Checklist/SignatureSheet';
import MissingItem from '../MissingItem/MissingItem';
import SharePdf from '../SharePdf/SharePdf';
import SourceSheet from '../Sources/SourceSheet';
import FormMenu, {DeleteForm} from './FormMenu';
import PageSheet from './PageSheet';
import StatusSheet, {ConfirmReady} from './StatusSheet';

const AddAttachment = ({form, onClose}) => (
  <SourceSheet
    title={strings.proofs.addAttachment}
    action={attachFiles}
    payload={{formId: form.id}}
    onClose={onClose}
  />
);

// Each sheet, with the list of the form that its `item` comes from.
const SHEETS = {
  menu: [FormMenu],
  delete: [DeleteForm],
  status: [StatusSheet],
  confirmReady: [ConfirmReady],
  share: [SharePdf],
  signature: [SignatureSheet],
  fields: [FieldsSheet],
  addAttachment: [AddAttachment],
  page: [PageSheet, 'pages'],
  proof: [MissingItem, 'predictions'],
  attachment: [AttachmentSheet, 'attachments'],
  removeAttachment: [RemoveAttachment, 'attachments'],
};

const FormSheets = ({sheet, form, go, ...props}) => {
  const [OpenSheet, list] = SHEETS[sheet?.name] ?? [];
  const item = form[list]?.find(({id}) => id === sheet.id);
  if (!OpenSheet || (list && !item)) {
    return null;
  }
  return (
    <OpenSheet {...props} form={form} item={item} go={go} onClose={go.back} />
  );
};

export default FormSheets;
