import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {Keyboard, Pressable, View} from 'react-native';
import Modal from 'react-native-modal';
import AboveKeyboard from '../Screen/AboveKeyboard';
import styles from './styles';

const LayersContext = createContext();

const Level = ({covered, style, children}) => (
  <View
    collapsable={false}
    aria-hidden={covered}
    inert={covered}
    style={[style, covered && styles.untouchable]}>
    {children}
  </View>
);

/**
 * Draws sheets and dialogs above the app, inside its own view. Native modals
 * would not do: iOS shows no picker or second modal while one is closing, and
 * a share can arrive while any of them is open.
 */
export const LayerHost = ({children}) => {
  const [layers, setLayers] = useState([]);
  const top = layers.filter(({closed}) => !closed).pop();

  return (
    <LayersContext value={setLayers}>
      <Level covered={Boolean(top)} style={styles.fill}>
        {children}
      </Level>
      {layers.map(({id, closed, onClose, content, style, ...motion}) => (
        <Level key={id} covered={id !== top?.id} style={styles.level}>
          <Modal
            {...motion}
            isVisible={!closed}
            coverScreen={false}
            animationInTiming={220}
            animationOutTiming={180}
            backdropTransitionOutTiming={180}
            backdropOpacity={0.5}
            customBackdrop={
              <Pressable
                accessible={false}
                tabIndex={-1}
                style={styles.backdrop}
                onPress={onClose}
              />
            }
            style={styles.modal}
            onBackButtonPress={onClose}
            onModalHide={() =>
              setLayers(all => all.filter(layer => layer.id !== id))
            }>
            <AboveKeyboard style={[styles.stage, style]}>
              {content}
            </AboveKeyboard>
          </Modal>
        </Level>
      ))}
    </LayersContext>
  );
};

const withLayer = (layers, layer) =>
  layers.some(({id}) => id === layer.id)
    ? layers.map(old => (old.id === layer.id ? {...old, ...layer} : old))
    : [...layers, layer];

/** Shows its children above the app for as long as it is mounted. */
export const Layer = ({children, ...props}) => {
  const id = useId();
  const setLayers = useContext(LayersContext);

  useLayoutEffect(() => {
    setLayers(all =>
      withLayer(all, {...props, id, content: children, closed: false}),
    );
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers(all => withLayer(all, {id, closed: true}));
  }, [id, setLayers]);

  return null;
};
