import { listTexts, readPdf } from '../test/read-pdf';
import { getButton, receiveDownload } from './support/app';
import { exportPdf, readModelText } from './support/editor';
import { expect, test } from './support/test';
import { selectVolume } from './support/textbook';

/** Exports are object URLs, and Chromium's PDF viewer loads its own built-in files. */
const LOCAL_PROTOCOLS = ['blob:', 'chrome:', 'chrome-extension:'];

/** Returns a growing list of the URLs that any page or worker of `context` requests. */
function recordRequests(context) {
  const urls = [];
  context.on('request', (request) => {
    if (!LOCAL_PROTOCOLS.includes(new URL(request.url()).protocol)) urls.push(request.url());
  });
  return urls;
}

test('acceptance 10: a sheet is created, printed and exported offline, with no request', async ({
  context,
  page,
}) => {
  await page.goto('/');
  const textbookButton = getButton(page, 'Choose a textbook');
  await textbookButton.waitFor();
  const requestedUrls = recordRequests(context);
  await context.setOffline(true);

  await textbookButton.click();
  await selectVolume(page, 2, 1);
  await getButton(page, /^Lesson 1, 小蝌蚪找妈妈/).click();
  await getButton(page, 'Next').click();
  const previewText = await readModelText(page);
  await Promise.all([page.waitForEvent('popup'), getButton(page, 'Print').click()]);
  const pdf = await exportPdf(page);
  const png = await receiveDownload(page, () => getButton(page, 'Export PNG').click());

  const { pages } = await readPdf(pdf.bytes);
  expect(previewText).toBe('两条哪宽那短孩成');
  expect(listTexts(pages[0], 'model').join('')).toBe('两条哪宽那短孩成');
  expect(png.bytes.toString('ascii', 1, 4)).toBe('PNG');
  expect(requestedUrls).toEqual([]);
});
