const { expo } = require('../app.json');

/** The release's name and look, without the native plugins that Expo Go and a browser cannot use. */
module.exports = {
  name: expo.name,
  slug: 'mutabik-dev',
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  web: { lang: 'tr' },
};
