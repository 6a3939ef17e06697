import { button } from './fixtures';

/** Picks a CSV file that consists of `lines` on the import's first step. */
export async function pickCsvFile(page, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  const buffer = Buffer.from(lines.join('\n'));
  await (await fileChooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}
