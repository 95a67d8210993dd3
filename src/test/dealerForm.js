import { pickRecord, pressButton, typeText } from './actions';

/** Opens the dealer form from the Dealers list and fills it in. */
export async function fillNewDealerForm({ code = 'out02' } = {}) {
  await pressButton('Add dealer');
  await typeText('Name', 'Northgate Outlet');
  await typeText('Code', code);
  await typeText('City', 'Leeds');
  await pickRecord('Region', 'North');
  await typeText('Email', 'outlet@example.com');
  await typeText('Phone', '0113 496 0001');
  await typeText('Credit limit', '1,500');
}
