import {useIsFocused} from '@react-navigation/native';
import {useEffectEvent, useLayoutEffect} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ABOVE_BAR} from 'common/Screen/BottomBar';
import Screen from 'common/Screen/Screen';
import Confirm from 'common/Sheet/Confirm';
import useZoom from 'common/Zoomable/useZoom';
import ZoomButtons from 'common/Zoomable/ZoomButtons';
import useLayout from 'hooks/useLayout';
import useLeaveGuard from 'hooks/useLeaveGuard';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {saveMarks} from 'store/actions';
import {isWriting} from 'utils/marks/looks';
import Pager from '../PageCanvas/Pager';
import EditorBar from './EditorBar';
import EditorCanvas from './EditorCanvas';
import {freeSignatureLines} from './fields';
import FieldStrip from './FieldStrip';
import MarkTools from './MarkTools';
import SignatureChooser from './SignatureChooser';
import styles from './styles';
import Toolbar from './Toolbar';
import TypingBar from './TypingBar';
import useEditor from './useEditor';
import useSigning from './useSigning';

const Editor = ({form, marks, pageId, task, onLeave}) => {
  const {pages} = form;
  const editor = useEditor(pages, marks, pageId);
  const {draft, at, paper, page, selected, focus} = editor;
  const zoom = useZoom(paper.size, {subject: page.id, focus});
  const signing = useSigning(editor, zoom);
  const save = useRequest(saveMarks);
  const guard = useLeaveGuard(draft.unsaved);
  const onTop = useIsFocused();
  const {short} = useLayout();
  const typing = selected && isWriting(selected);

  const startTask = useEffectEvent(() => {
    const [line] = freeSignatureLines(page, editor.marks);
    if (task === 'review') {
      editor.nextField();
    } else if (task === 'sign' && line) {
      editor.goToField(line);
    } else if (task === 'sign') {
      editor.letGo('signature');
    }
  });
  useLayoutEffect(() => startTask(), []);

  const finish = async () => {
    if ((await save.run({formId: form.id, changes: draft.changes})).ok) {
      guard.allow();
      onLeave();
    }
  };

  return (
    <Screen edges={ABOVE_BAR} style={styles.screen}>
      {/* On a phone on its side, the keyboard leaves no room for this bar. */}
      {!(typing && short) && (
        <EditorBar
          title={strings.pages.position(at + 1, pages.length)}
          saving={save.busy}
          onUndo={editor.undo}
          onRedo={editor.redo}
          onDone={finish}
          onClose={onLeave}
        />
      )}
      <FieldStrip editor={editor} />
      <EditorCanvas
        editor={editor}
        signing={signing}
        zoom={zoom}
        controls={
          selected ? (
            <MarkTools editor={editor} signing={signing} />
          ) : (
            <>
              <Pager pages={pages} at={at} onOpen={editor.openPage} />
              <ZoomButtons zoom={zoom} />
            </>
          )
        }
      />
      <SafeAreaView edges={['bottom']} style={styles.bottomBar}>
        {typing ? (
          <TypingBar editor={editor} />
        ) : (
          <Toolbar
            tool={editor.tool}
            onChoose={tool =>
              tool === 'signature' ? signing.sign() : editor.letGo(tool)
            }
          />
        )}
      </SafeAreaView>
      {onTop && signing.chooser && <SignatureChooser {...signing.chooser} />}
      {onTop && guard.question && (
        <Confirm
          {...guard.question}
          title={strings.editor.discardTitle}
          message={strings.editor.discardMessage}
        />
      )}
    </Screen>
  );
};

export default Editor;
