import {pick, saveDocuments} from '@react-native-documents/picker';
import {listFilePaths, storedFiles} from 'testing/fileAccessMock';
import {files} from './files';

jest.mock('react-native-file-access', () =>
  jest.requireActual('testing/fileAccessMock'),
);
jest.mock('@react-native-documents/picker', () => {
  const {TurboModuleRegistry} = jest.requireActual('react-native');
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({});
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    pick: jest.fn(),
    saveDocuments: jest.fn(),
  };
});

const CANCELLATION = {code: 'OPERATION_CANCELED'};

beforeEach(() => storedFiles.clear());

describe('pickJsonFile', () => {
  it('returns the size and a form part without the original name', async () => {
    jest
      .mocked(pick)
      .mockResolvedValue([
        {uri: 'content://documents/7', name: 'a"\r\n.json', size: 120},
      ]);

    expect(await files.pickJsonFile()).toEqual({
      byteCount: 120,
      formPart: {
        uri: 'content://documents/7',
        name: 'import.json',
        type: 'application/json',
      },
    });
  });

  it('returns null on cancel', async () => {
    jest.mocked(pick).mockRejectedValue(CANCELLATION);

    expect(await files.pickJsonFile()).toBeNull();
  });

  it('rethrows other errors', async () => {
    jest.mocked(pick).mockRejectedValue(new Error('provider failed'));

    await expect(files.pickJsonFile()).rejects.toThrow('provider failed');
  });
});

describe('saveJsonFile', () => {
  it('passes a percent-encoded URI of a file with the content', async () => {
    let savedContent;
    jest.mocked(saveDocuments).mockImplementation(async ({sourceUris}) => {
      savedContent = storedFiles.get(
        decodeURIComponent(new URL(sourceUris[0]).pathname),
      );
      return [{uri: 'content://documents/8', name: 'a.json', error: null}];
    });

    expect(await files.saveJsonFile('기록 #1.json', '{"a":1}')).toBe(true);
    expect(savedContent).toBe('{"a":1}');
  });

  it('returns false and deletes the temporary copy on cancel', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);

    expect(await files.saveJsonFile('a.json', '{}')).toBe(false);
    expect(listFilePaths()).toEqual([]);
  });

  it('rejects when the result carries a write error', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{uri: '', name: null, error: 'disk full'}]);

    await expect(files.saveJsonFile('a.json', '{}')).rejects.toThrow(
      'disk full',
    );
  });
});
