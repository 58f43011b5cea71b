import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import type {FileService, PickedFile} from 'services/types';
import {
  convertPathToUri,
  createTemporaryPath,
  deleteIfPresent,
} from './temporaryFiles';

const JSON_MIME_TYPE = 'application/json';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

async function pickJsonFile(): Promise<PickedFile | null> {
  try {
    const [file] = await pick({
      // Android 9 and some document providers report .json files as binary.
      type:
        Platform.OS === 'android'
          ? [types.json, 'application/octet-stream']
          : [types.json],
    });
    return {
      byteCount: file.size,
      // The user's file name stays out of the multipart header.
      formPart: {uri: file.uri, name: 'import.json', type: JSON_MIME_TYPE},
    };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

async function saveJsonFile(
  fileName: string,
  content: string,
): Promise<boolean> {
  // iOS takes the suggested name from the source file, Android from `fileName`.
  const sourcePath = await createTemporaryPath(fileName);
  try {
    await FileSystem.writeFile(sourcePath, content);
    const [result] = await saveDocuments({
      sourceUris: [convertPathToUri(sourcePath)],
      fileName,
      mimeType: JSON_MIME_TYPE,
      copy: true,
    });
    if (result.error) {
      throw new Error(`saveDocuments failed for ${fileName}: ${result.error}`);
    }
    return true;
  } catch (error) {
    if (isCancellation(error)) {
      return false;
    }
    throw error;
  } finally {
    await deleteIfPresent(sourcePath);
  }
}

export const files: FileService = {pickJsonFile, saveJsonFile};
