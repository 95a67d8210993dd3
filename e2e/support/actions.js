/** What a user does in the preview. The last match is the topmost screen, sheet or dialog. */
const { expect } = require('@playwright/test');

const findButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).last();

/** Covered screens stay in the document, so only visible text counts. */
const findText = (page, text) =>
  page
    .getByText(text, { exact: typeof text === 'string' })
    .filter({ visible: true })
    .last();

const findFirstRow = (page, name) => page.getByRole('button', { name }).first();

const findInput = (page, label) => page.getByRole('textbox', { name: label, exact: true }).last();

const pressButton = (page, name) => findButton(page, name).click();

async function pressMenuAction(page, name) {
  await pressButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Presses a chip or a segment. */
const pressChoice = (page, name) => page.getByRole('radio', { name }).last().click();

async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await findInput(page, label).fill(value);
  }
}

/** Opens the picker field labelled `label` and chooses the row titled `title`. */
async function pickRecord(page, label, title) {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').last().getByText(title, { exact: true }).click();
}

/** Creates the option `name` in the picker of the field labelled `label`. */
async function addOption(page, label, name) {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole('searchbox', { name: 'Search or add' }).fill(name);
  await pressButton(page, `Add “${name}”`);
  await expect(findButton(page, `${label}: ${name}`)).toBeVisible();
}

const selectOption = (page, label, optionLabel) =>
  page.getByRole('combobox', { name: label }).last().selectOption({ label: optionLabel });

async function openModule(page, title) {
  await pressButton(page, 'Open menu');
  const menuItem = page.getByRole('menuitem', { name: title, exact: true });
  await menuItem.click();
  await expect(menuItem).not.toBeInViewport();
}

/** Hovering waits until the sheet or dialog that holds the button has stopped moving. */
const waitForSheet = (page, buttonName) => findButton(page, buttonName).hover();

const dismissSheet = (page) => findButton(page, 'Dismiss').click({ position: { x: 8, y: 8 } });

/** Scrolls the view under the centre of the screen by `distance` points, or to its end. */
async function scrollDown(page, distance = 100_000) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}

module.exports = {
  addOption,
  dismissSheet,
  fillFields,
  findButton,
  findFirstRow,
  findInput,
  findText,
  openModule,
  pickRecord,
  pressButton,
  pressChoice,
  pressMenuAction,
  scrollDown,
  selectOption,
  waitForSheet,
};
