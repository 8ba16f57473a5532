const { name, slug, version, orientation, userInterfaceStyle } = require('../app.config');

// The rest of the app's config shapes only a native build, which this entry never has.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['web', 'android', 'ios'],
  web: { favicon: '../assets/mark.png' },
};
