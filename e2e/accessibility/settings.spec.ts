// The accessibility audit of Settings and its lists of options.
import { auditWhenShown } from '../support/audit';
import { test } from '../support/fixtures';

test('Settings and its lists of options are accessible', async ({ app }) => {
  await app.openTab('Settings');
  await auditWhenShown(app, 'Speech rate', 'settings');
  await app.pressButton(/^Default view/);
  await auditWhenShown(app, 'Simplified Map', 'settings-default-view');
  await app.pressButton('Back');
  await app.pressButton(/^Walking speed/);
  await auditWhenShown(app, '0.8 m/s', 'settings-walking-speed');
});
