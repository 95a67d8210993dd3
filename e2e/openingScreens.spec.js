const { findFirstRow, findText, openModule, pressButton } = require('./support/actions');
const { expect, test } = require('./support/fixtures');
const { createDealer } = require('./support/records');

async function openDealer(page, dealer) {
  await findFirstRow(page, dealer.name).click();
  await expect(findText(page, 'Fulfilled orders')).toBeVisible();
}

test('a screen sends each of its reads once', async ({ api, page, signIn }) => {
  const dealer = await createDealer(api);
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  await signIn();
  await openModule(page, 'Dealers');

  await openDealer(page, dealer);

  expect(paths.filter((path) => path.includes(dealer.id))).toEqual([
    `/dealers/${dealer.id}`,
    `/dealers/${dealer.id}/performance`,
  ]);
});

test('a revisited screen shows its cache while the server is silent', async ({
  api,
  page,
  signIn,
}) => {
  const dealer = await createDealer(api);
  await signIn();
  await openModule(page, 'Dealers');
  await openDealer(page, dealer);
  await pressButton(page, 'Back');
  await expect(findText(page, 'Fulfilled orders')).toBeHidden();
  await page.route(new RegExp(dealer.id), () => {});

  await findFirstRow(page, dealer.name).click();

  await expect(findText(page, 'Fulfilled orders')).toBeVisible();
});
