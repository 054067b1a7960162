import releaseConfig from '../app.config.js';

// Config plugins and icons apply only to native builds, which use the release entry.
const { name, slug, orientation, userInterfaceStyle } = releaseConfig;

export default { name, slug, orientation, userInterfaceStyle, platforms: ['web'] };
