import {useNavigation} from '@react-navigation/native';
import SignaturePreview from 'common/Strokes/SignaturePreview';
import useQuery from 'hooks/useQuery';
import strings from 'localization';
import routes from 'navigation/routes';
import {deleteSignature, loadSignatures, renameSignature} from 'store/actions';
import {MAX_SIGNATURES} from 'utils/limits';
import NamedItems from './NamedItems';

const previewOf = signature => (
  <SignaturePreview signature={signature} height={36} />
);

const Signatures = () => {
  const navigation = useNavigation();
  const {value: signatures, ...query} = useQuery(loadSignatures, null, {
    live: true,
  });
  const words = strings.settings.signatures;
  const full = signatures?.length >= MAX_SIGNATURES;

  return (
    <NamedItems
      words={words}
      query={query}
      items={signatures}
      nameOf={({label}) => label}
      leadOf={previewOf}
      note={full && words.full}
      renaming={renameSignature}
      deleting={deleteSignature}
      onAdd={full ? null : () => navigation.navigate(routes.signaturePad)}
    />
  );
};

export default Signatures;
