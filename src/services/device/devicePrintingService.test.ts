import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createTextFile } from '@tests/support/mockFileSystem';

import { devicePrintingService as printing } from './devicePrintingService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));

const PAGE = { html: '<svg></svg>', widthPoints: 841.9, heightPoints: 595.3 };
const PDF_URI = `${Paths.cache.uri}Print/generated.pdf`;

beforeEach(async () => {
  await createTextFile(PDF_URI, '%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
});

test('renders the PDF at the page size, rounded up to whole points', async () => {
  await printing.printPage(PAGE);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: PAGE.html, width: 842, height: 596 }),
  );
});

test('prints a wide page in landscape', async () => {
  await printing.printPage(PAGE);

  expect(printAsync).toHaveBeenLastCalledWith({ uri: PDF_URI, orientation: 'landscape' });
});

test('resolves when the user closes the print dialog', async () => {
  const error = Object.assign(new Error('Incomplete'), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValueOnce(error);

  await expect(printing.printPage(PAGE)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No printer'));

  await expect(printing.printPage(PAGE)).rejects.toThrow('No printer');
});

test('shares the PDF under a safe name', async () => {
  await printing.sharePdf(PAGE, 'Ada /Cole/.pdf');

  const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect(sharedFile.name).toBe('Ada Cole.pdf');
  expect(await sharedFile.text()).toBe('%PDF');
});
