import List from 'common/Card/List';
import ListRow from 'common/Card/ListRow';
import Sheet from 'common/Sheet/Sheet';
import SignaturePreview from 'common/Strokes/SignaturePreview';
import {Note} from 'common/Typography/Typography';
import strings from 'localization';
import {MAX_SIGNATURES} from 'utils/limits';

const SignatureChooser = ({signatures, onChoose, onDrawNew, onClose}) => {
  const hasRoom = signatures.length < MAX_SIGNATURES;
  return (
    <Sheet title={strings.signatures.choose} onClose={onClose}>
      <List>
        {signatures.map(signature => (
          <ListRow
            key={signature.id}
            label={signature.label}
            badge={<SignaturePreview signature={signature} height={44} />}
            onPress={() => onChoose(signature)}
          />
        ))}
        {hasRoom && (
          <ListRow
            icon="plus"
            color="accent"
            label={strings.signatures.drawNew}
            onPress={onDrawNew}
          />
        )}
      </List>
      {!hasRoom && <Note>{strings.errors.tooManySignatures}</Note>}
    </Sheet>
  );
};

export default SignatureChooser;
