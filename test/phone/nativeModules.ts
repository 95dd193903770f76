// Stand-ins for what only a phone has. Files are real; the share sheet, picker and PDF converter record what reaches them.
import './sqlite';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  getCountry: () => 'GB',
  getNumberFormatSettings: () => ({ decimalSeparator: '.', groupingSeparator: ',' }),
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: async ({ files }) => files.map(({ uri }) => ({ status: 'success', localUri: uri })),
  isErrorWithCode: () => false,
}));
jest.mock('react-native-file-access', () => {
  const fs = jest.requireActual('node:fs/promises');
  const { storage } = jest.requireActual('./sqlite');
  return {
    Dirs: {
      get CacheDir() {
        return storage.folder;
      },
    },
    FileSystem: {
      writeFile: fs.writeFile,
      appendFile: fs.appendFile,
      stat: fs.stat,
      readFileChunk: async (path, offset, length, encoding) =>
        (await fs.readFile(path)).subarray(offset, offset + length).toString(encoding),
    },
  };
});
jest.mock('react-native-html-to-pdf', () => ({
  async generatePDF({ html, fileName }) {
    const filePath = `${jest.requireActual('./sqlite').storage.folder}/${fileName}.pdf`;
    jest.requireActual('node:fs').writeFileSync(filePath, html);
    return { filePath };
  },
}));
