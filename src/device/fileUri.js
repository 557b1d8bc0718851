export const toUri = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const toPath = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const toPicture = ({uri, width, height}) => ({
  path: toPath(uri),
  width,
  height,
});
