import archiveRestore from './archive-restore.svg';
import archive from './archive.svg';
import arrowLeft from './arrow-left.svg';
import arrowRight from './arrow-right.svg';
import calendar from './calendar.svg';
import camera from './camera.svg';
import check from './check.svg';
import chevronDown from './chevron-down.svg';
import chevronLeft from './chevron-left.svg';
import chevronRight from './chevron-right.svg';
import chevronUp from './chevron-up.svg';
import circleCheck from './circle-check.svg';
import circle from './circle.svg';
import clipboardPaste from './clipboard-paste.svg';
import creditCard from './credit-card.svg';
import ellipsis from './ellipsis.svg';
import eye from './eye.svg';
import fileCheck from './file-check.svg';
import filePenLine from './file-pen-line.svg';
import fileText from './file-text.svg';
import files from './files.svg';
import folderOpen from './folder-open.svg';
import highlighter from './highlighter.svg';
import house from './house.svg';
import idCard from './id-card.svg';
import images from './images.svg';
import info from './info.svg';
import leaf from './leaf.svg';
import lock from './lock.svg';
import minus from './minus.svg';
import paperclip from './paperclip.svg';
import penLine from './pen-line.svg';
import pencil from './pencil.svg';
import plus from './plus.svg';
import receipt from './receipt.svg';
import redo2 from './redo-2.svg';
import refreshCw from './refresh-cw.svg';
import rotateCw from './rotate-cw.svg';
import scanLine from './scan-line.svg';
import searchX from './search-x.svg';
import search from './search.svg';
import send from './send.svg';
import settings from './settings.svg';
import share from './share.svg';
import shieldCheck from './shield-check.svg';
import signature from './signature.svg';
import tag from './tag.svg';
import textCursorInput from './text-cursor-input.svg';
import trash2 from './trash-2.svg';
import triangleAlert from './triangle-alert.svg';
import type from './type.svg';
import undo2 from './undo-2.svg';
import upload from './upload.svg';
import users from './users.svg';
import x from './x.svg';
import zoomIn from './zoom-in.svg';
import zoomOut from './zoom-out.svg';

export default {
  archiveRestore,
  archive,
  arrowLeft,
  arrowRight,
  calendar,
  camera,
  check,
  chevronDown,
  chevronLeft,
  chevronRight,
  chevronUp,
  circleCheck,
  circle,
  clipboardPaste,
  creditCard,
  ellipsis,
  eye,
  fileCheck,
  filePenLine,
  fileText,
  files,
  folderOpen,
  highlighter,
  house,
  idCard,
  images,
  info,
  leaf,
  lock,
  minus,
  paperclip,
  penLine,
  pencil,
  plus,
  receipt,
  redo2,
  refreshCw,
  rotateCw,
  scanLine,
  searchX,
  search,
  send,
  settings,
  share,
  shieldCheck,
  signature,
  tag,
  textCursorInput,
  trash2,
  triangleAlert,
  type,
  undo2,
  upload,
  users,
  x,
  zoomIn,
  zoomOut,
};
