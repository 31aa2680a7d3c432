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

const JOB = { html: '<svg></svg>', pageSize: { width: 842, height: 595 } };
const PDF_URI = `${Paths.cache.uri}Print/generated.pdf`;

beforeEach(async () => {
  await createTextFile(PDF_URI, '%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
});

test('renders the PDF at the page size', async () => {
  await printing.printPdf(JOB);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: JOB.html, width: 842, height: 595 }),
  );
});

test('prints a wide page in landscape', async () => {
  await printing.printPdf(JOB);

  expect(printAsync).toHaveBeenLastCalledWith({ uri: PDF_URI, orientation: 'landscape' });
});

test('resolves when the user closes the print dialog', async () => {
  const error = Object.assign(new Error('Incomplete'), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValueOnce(error);

  await expect(printing.printPdf(JOB)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No printer'));

  await expect(printing.printPdf(JOB)).rejects.toThrow('No printer');
});

test('shares the PDF under a safe name', async () => {
  await printing.sharePdf(JOB, 'Ada /Cole/.pdf');

  const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect(sharedFile.name).toBe('Ada Cole.pdf');
  expect(await sharedFile.text()).toBe('%PDF');
});
