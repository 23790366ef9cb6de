export { buildWeb as default } from '../../../scripts/webBuild.js';
