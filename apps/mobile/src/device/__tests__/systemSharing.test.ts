import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { systemSharing } from '../systemSharing';

const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...parts) {
    const uri = parts.join('/');
    return {
      uri,
      size: mockFiles.get(uri)?.length,
      create: () => mockFiles.set(uri, ''),
      write: (text) => mockFiles.set(uri, text),
      text: async () => mockFiles.get(uri),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

beforeEach(() => {
  mockFiles.set('file:///cache/picked', '12345');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/picked' }] });
});

it('shares the file that it wrote', async () => {
  await systemSharing.shareJsonFile('backup.json', '{}');

  expect(mockFiles.get(jest.mocked(shareAsync).mock.lastCall[0])).toBe('{}');
});

it.each([
  [5, { status: 'picked', text: '12345' }],
  [4, { status: 'too_large' }],
])('with maxBytes=%i, returns %j for a 5-byte file', async (maxBytes, expected) => {
  expect(await systemSharing.pickTextFile(maxBytes)).toEqual(expected);
});

it('deletes its copy of the picked file', async () => {
  await systemSharing.pickTextFile(4);

  expect(mockFiles.has('file:///cache/picked')).toBe(false);
});

it('reports a cancelled picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await systemSharing.pickTextFile(5)).toEqual({ status: 'cancelled' });
});
