import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {LIMITS} from 'domain/records/limits';
import {RECORD_SCHEMAS} from 'domain/records/schemas';

const serverSchemas = JSON.parse(readFileSync('server/openapi.json', 'utf8'))
  .components.schemas;

// zod counts code points in a refinement, which its JSON Schema omits.
const TEXT_LIMITS = {
  note: LIMITS.maxNoteLength,
  name: LIMITS.maxNameLength,
  opponent: LIMITS.maxNameLength,
};
const COMPARED_KEYWORDS = [
  'format',
  'minimum',
  'exclusiveMinimum',
  'maximum',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'required',
  'type',
];
const SUBSCHEMA_KEYWORDS = ['items', 'propertyNames', 'additionalProperties'];

/** Reduces a JSON Schema to its constraints, with references resolved. */
function getConstraints(schema) {
  if (schema.$ref) {
    return getConstraints(serverSchemas[schema.$ref.split('/').at(-1)]);
  }
  if (schema.anyOf) {
    return schema.anyOf.map(getConstraints);
  }
  if (schema.enum) {
    return schema.enum;
  }
  return Object.fromEntries([
    ...COMPARED_KEYWORDS.map(keyword => [keyword, schema[keyword]]),
    ...SUBSCHEMA_KEYWORDS.filter(keyword => schema[keyword]).map(keyword => [
      keyword,
      getConstraints(schema[keyword]),
    ]),
    ...Object.entries(schema.properties ?? {}).map(([name, property]) => [
      `.${name}`,
      getConstraints(property),
    ]),
  ]);
}

function getAppSchema(recordType) {
  const schema = z.toJSONSchema(RECORD_SCHEMAS[recordType]);
  for (const [name, maxLength] of Object.entries(TEXT_LIMITS)) {
    Object.assign(schema.properties[name] ?? {}, {maxLength});
  }
  return schema;
}

test.each(Object.keys(RECORD_SCHEMAS))(
  'the server declares the same fields and limits for %s',
  recordType => {
    const name = `${recordType[0].toUpperCase()}${recordType.slice(1)}Data`;

    expect(getConstraints(serverSchemas[name])).toEqual(
      getConstraints(getAppSchema(recordType)),
    );
  },
);
