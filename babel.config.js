const alias = require('./aliases');

// Hermes has no import.meta, which PDF.js reads only on paths that we never take.
const dropImportMeta = ({types}) => ({
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import') {
        path.replaceWith(types.objectExpression([]));
      }
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['module-resolver', {alias}], 'react-native-worklets/plugin'],
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
  overrides: [
    {
      test: file => /node_modules[\\/]unpdf/.test(file ?? ''),
      plugins: ['@babel/plugin-transform-class-static-block', dropImportMeta],
    },
  ],
};
