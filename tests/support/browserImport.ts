import { getButton } from './browser';

/** Answers the import screen's file dialog with a file of that name and content. */
export async function chooseCsvFile(page, name, content, buttonName = 'Choose a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export function createLargeStatement(rowCount) {
  const lines = Array.from(
    { length: rowCount },
    (_, index) => `2026-03-${10 + (index % 19)},Shop ${index % 500},-${1 + (index % 90)}.50`,
  );
  return ['Date,Description,Amount', ...lines].join('\n');
}
