import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {contentPoint} from 'common/Zoomable/camera';
import useRequest from 'hooks/useRequest';
import routes from 'navigation/routes';
import {loadSignatures} from 'store/actions';
import {centreOf} from 'utils/marks/frames';
import {signatureAt} from 'utils/marks/newMarks';
import {freeSignatureLines, isSigned} from './fields';

/**
 * Puts a signature on a spot, which is {field}, {blank} or {point}: the only
 * saved one, one that the user chooses, or one drawn on the pad just then.
 */
const useSigning = (editor, zoom) => {
  const navigation = useNavigation();
  const list = useRequest(loadSignatures);
  const [choice, setChoice] = useState(null);
  const atPad = useRef(null);

  const place = ({field, blank, point, replacedId}, signature) => {
    const spot = {blank: field?.blank ?? blank, point};
    const mark = signatureAt(editor.page, spot, signature);
    setChoice(null);
    editor.add({...mark, id: replacedId ?? mark.id}, field);
  };

  const openPad = request => {
    atPad.current = request;
    setChoice(null);
    navigation.navigate(routes.signaturePad);
  };

  const placeNewOne = useEffectEvent(async () => {
    const request = atPad.current;
    atPad.current = null;
    const drawn =
      request &&
      (await list.run()).value?.find(
        ({id}) => !request.saved.some(old => old.id === id),
      );
    if (drawn) {
      place(request.spot, drawn);
    }
  });

  useEffect(
    () => navigation.addListener('focus', () => placeNewOne()),
    [navigation],
  );

  const signAt = async spot => {
    const {value: saved} = list.busy ? {} : await list.run();
    if (saved?.length === 0) {
      openPad({spot, saved});
    } else if (saved?.length === 1 && !spot.replacedId) {
      place(spot, saved[0]);
    } else if (saved) {
      setChoice({spot, saved});
    }
  };

  const middleOfView = () => {
    const {width, height} = zoom.stage.viewport;
    const middle = {x: width / 2, y: height / 2};
    return contentPoint(zoom.stage, zoom.current(), middle);
  };

  return {
    signAt,

    sign: () => {
      const {page, paper, marks} = editor;
      const lines = freeSignatureLines(page, marks);
      const field = lines.find(({id}) => id === editor.field?.id) ?? lines[0];
      const blank = paper.placesToSign.find(box => !isSigned(box, marks));
      editor.letGo();
      return signAt(field || blank ? {field, blank} : {point: middleOfView()});
    },

    replace: mark => {
      const {field} = editor;
      const isOnField = field && isSigned(field.blank, [mark]);
      const spot = isOnField ? {field} : {point: centreOf(mark)};
      return signAt({...spot, replacedId: mark.id});
    },

    /** The props of a SignatureChooser, while there is a choice to make. */
    chooser: choice && {
      signatures: choice.saved,
      onChoose: signature => place(choice.spot, signature),
      onDrawNew: () => openPad(choice),
      onClose: () => setChoice(null),
    },
  };
};

export default useSigning;
