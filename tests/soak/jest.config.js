import config from '../../jest.config.js';

const unit = config.projects.find(project => project.displayName === 'unit');

export default { ...unit, displayName: 'soak', rootDir: '../..', testMatch: ['<rootDir>/tests/soak/*.soak.js'] };
