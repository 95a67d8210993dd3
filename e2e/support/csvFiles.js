const { pressButton } = require('./actions');

/** Presses the button named `buttonName` and answers the file picker with a CSV of `lines`. */
async function chooseCsvFile(page, buttonName, fileName, lines) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await chooserPromise).setFiles({ name: fileName, mimeType: 'text/csv', buffer });
}

module.exports = { chooseCsvFile };
