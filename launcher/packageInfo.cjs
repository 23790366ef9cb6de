// CommonJS, because Jest loads the launcher too and has no `import.meta`.
const path = require('node:path');

exports.ROOT = path.dirname(__dirname);
exports.WEB_BUILD = path.join(exports.ROOT, 'dist');
exports.VERSION = require('../package.json').version;
