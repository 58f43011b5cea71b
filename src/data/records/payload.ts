import {RECORD_SCHEMAS, type RecordType} from 'domain/records/schemas';
import {isJsonObject, type JsonObject} from '../json';

/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

/** Removes the characters that the server's database cannot store. */
function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE_PATTERN, '\ufffd');
}

/** Returns the schema's fields of `data`. Throws an error that names each invalid field. */
export function parsePayload(type: RecordType, data: JsonObject): JsonObject {
  const sanitizedData: JsonObject = {};
  Object.keys(data).forEach(field => {
    const value = data[field];
    sanitizedData[field] =
      typeof value === 'string' ? sanitizeText(value) : value;
  });
  const result = RECORD_SCHEMAS[type].safeParse(sanitizedData);
  if (!result.success) {
    const issues = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid ${type} record (${issues.join('; ')})`);
  }
  return result.data;
}

/** Copies into `edited` the fields of `stored` that are absent from `known`, at any depth. */
function copyUnknownFields(
  stored: unknown,
  known: unknown,
  edited: unknown,
): void {
  if (!isJsonObject(stored) || !isJsonObject(known) || !isJsonObject(edited)) {
    return;
  }
  Object.keys(stored).forEach(field => {
    if (field in known) {
      copyUnknownFields(stored[field], known[field], edited[field]);
    } else if (!(field in edited)) {
      edited[field] = stored[field];
    }
  });
}

/** Adds to `payload` the fields that a later release wrote to `storedEntity`. */
export function restoreUnknownFields(
  type: RecordType,
  storedEntity: JsonObject,
  payload: JsonObject,
): void {
  const knownFields = RECORD_SCHEMAS[type].safeParse(storedEntity).data;
  copyUnknownFields(storedEntity, knownFields ?? {}, payload);
}
