const fs = require('node:fs');
const path = require('node:path');

const src = path.join(__dirname, 'src');

// Each folder of src/ is imported by its bare name. Babel and Vite both read this.
module.exports = Object.fromEntries(
  fs
    .readdirSync(src, {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(({name}) => [name, path.join(src, name)]),
);
