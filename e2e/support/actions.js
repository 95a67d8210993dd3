/** What a user does in the preview. The last match is the topmost screen, sheet or dialog. */

const findButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).last();

/** Covered screens stay in the document, so only visible text counts. */
const findText = (page, text) =>
  page
    .getByText(text, { exact: typeof text === 'string' })
    .filter({ visible: true })
    .last();

const findInput = (page, label) => page.getByRole('textbox', { name: label, exact: true }).last();

const pressButton = (page, name) => findButton(page, name).click();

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

const selectOption = (page, label, optionLabel) =>
  page.getByRole('combobox', { name: label }).last().selectOption({ label: optionLabel });

async function openModule(page, title) {
  await pressButton(page, 'Open menu');
  await page.getByRole('menuitem', { name: title, exact: true }).click();
}

module.exports = {
  fillFields,
  findButton,
  findInput,
  findText,
  openModule,
  pickRecord,
  pressButton,
  pressChoice,
  selectOption,
};
