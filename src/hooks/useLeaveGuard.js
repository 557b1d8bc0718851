import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import strings from 'localization';

/**
 * Holds back every way of leaving a screen while it has `unsaved` work. While
 * it does, `question` has the props for a Confirm. Call `allow` after saving.
 */
const useLeaveGuard = unsaved => {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState(null);

  usePreventRemove(unsaved, ({data: {action}}) =>
    allowed.current ? navigation.dispatch(action) : setHeld(action),
  );

  return {
    allow: () => {
      allowed.current = true;
    },
    question: held && {
      cancelLabel: strings.general.keepEditing,
      confirmLabel: strings.general.discard,
      onConfirm: () => navigation.dispatch(held),
      onCancel: () => setHeld(null),
    },
  };
};

export default useLeaveGuard;
