const { openModule } = require('../support/actions');

const MODULE_TITLES = [
  'Dashboard',
  'Dealers',
  'Products',
  'Inventory',
  'Customers',
  'Orders & Bookings',
  'Billing',
  'Reports',
  'Notifications',
  'Activity',
];

/** Saves the first screen of each module as `<prefix>-<module>`. */
async function captureModules(page, saveScreenshot, prefix) {
  for (const title of MODULE_TITLES) {
    await openModule(page, title);
    await saveScreenshot(`${prefix}-${title.split(' ')[0].toLowerCase()}`);
  }
}

module.exports = { captureModules };
