// Extracts the JSON Schema of each successful response from the OpenAPI file, for the API client's validation.
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

const INPUT_PATH = 'server/openapi.json';
const OUTPUT_PATH = 'src/data/api/responseSchemas.generated.json';

// Only structure is kept, so that an installed app accepts a server that adds a field or changes a limit.
const COPIED_KEYWORDS = ['type', 'required', 'enum', 'const', 'nullable'];
const LIST_KEYWORDS = ['allOf', 'anyOf', 'oneOf'];

const document = JSON.parse(readFileSync(INPUT_PATH, 'utf8'));
const definitions = {};

function convertReference(reference) {
  const name = reference.split('/').at(-1);
  definitions[name] ??= convertSchema(document.components.schemas[name]);
  return `#/$defs/${name}`;
}

function convertSchema(schema) {
  const result = {};
  for (const [keyword, value] of Object.entries(schema)) {
    if (COPIED_KEYWORDS.includes(keyword)) result[keyword] = value;
    if (LIST_KEYWORDS.includes(keyword)) result[keyword] = value.map(convertSchema);
    if (keyword === '$ref') result.$ref = convertReference(value);
    if (keyword === 'items') result.items = convertSchema(value);
    if (keyword === 'format' && value === 'date-time') result.format = value;
    if (keyword === 'properties') {
      result.properties = Object.fromEntries(
        Object.entries(value).map(([name, property]) => [name, convertSchema(property)]),
      );
    }
  }
  return result;
}

const responses = {};
for (const [path, operations] of Object.entries(document.paths)) {
  for (const [method, operation] of Object.entries(operations)) {
    const response = operation.responses[200] ?? operation.responses[201] ?? operation.responses[202];
    const schema = response?.content?.['application/json']?.schema;
    if (schema) responses[`${method.toUpperCase()} ${path}`] = convertSchema(schema);
  }
}

const hash = createHash('sha256').update(JSON.stringify({ responses, definitions })).digest('hex');
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ hash, responses, definitions }, null, 2)}\n`);
