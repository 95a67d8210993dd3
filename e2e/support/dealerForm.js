const { fillFields, findText, pickRecord, pressButton } = require('./actions');

const TEMPORARY_PASSWORD_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

/** Opens the Dealer Form from the list and fills in every text field. `overrides` is by label. */
async function fillNewDealer(page, overrides) {
  await pressButton(page, 'Add dealer');
  await fillFields(page, {
    Name: 'Northgate Cycles',
    Code: 'NRT01',
    City: 'Leeds',
    Email: 'leeds@example.com',
    Phone: '0113 496 0000',
    'Credit limit': '30000',
    ...overrides,
  });
}

/** Submits a dealer in the region North, which must exist. */
async function submitNewDealer(page, overrides) {
  await fillNewDealer(page, overrides);
  await pickRecord(page, 'Region', 'North');
  await pressButton(page, 'Create dealer');
}

const readTemporaryPassword = (page) => findText(page, TEMPORARY_PASSWORD_PATTERN).textContent();

module.exports = { fillNewDealer, readTemporaryPassword, submitNewDealer };
