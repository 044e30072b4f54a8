const { appGroup, widgetName } = require('../../src/widgets/identifiers.json');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: widgetName,
  displayName: 'Dawr',
  // The first version with `containerBackground`.
  deploymentTarget: '17.0',
  entitlements: { 'com.apple.security.application-groups': [appGroup] },
};
