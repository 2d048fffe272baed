import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { insertSignedInUser } from '../support/requests.js';
import { insertMatch, insertNews, insertPlayer, insertTeam } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ method: method.toUpperCase(), path, operation })),
);

const FUZZ_TIMES = [
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+23:59',
  '1970-01-01T00:00:00+23:59',
  '2027-02-30T00:00:00Z',
  '9999-12-31T23:59:59.999999999-23:59',
  '10000-01-01T00:00:00Z',
  '+275760-09-13T00:00:00Z',
];
const INVALID_CURSORS = [...FUZZ_TIMES.map(time => `${time} 1`), '2027-01-01T00:00:00Z \0', ' ', '{}'].map(
  text => Buffer.from(text).toString('base64url'),
);
const FUZZ_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  'a\0@b.test',
  'a'.repeat(5000),
  '%',
  '%%',
  '_\\',
  `'"`,
  '{a,b}',
  ',',
  '페이커😀',
];
const FUZZ_NUMBERS = ['-1', '0', '1.5', '1e99', 'NaN', '99999999999999999999'];

const fuzzText = fc.oneof(
  fc.constantFrom(...FUZZ_TEXTS, ...FUZZ_NUMBERS, ...FUZZ_TIMES, ...INVALID_CURSORS),
  fc.string({ unit: 'binary' }),
);
const fuzzJson = fc.oneof(
  fuzzText,
  fc.constantFrom('\ud800', 1e308, -1, null),
  fc.jsonValue({ maxDepth: 2 }),
);

const plausibleTime = fc
  .date({ min: new Date('1970-01-01'), max: new Date('2999-12-31'), noInvalidDate: true })
  .map(date => date.toISOString());

function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** Values that pass validation often, so that a fuzzed value in another parameter reaches the handler. */
function generatePlausible(reference, name = '') {
  const schema = resolveSchema(reference);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(option => generatePlausible(option)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.type === 'object')
    return generateRecord(Object.entries(schema.properties), schema.required, fuzzJson);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer') return fc.integer({ min: schema.minimum, max: schema.maximum });
  if (schema.format === 'date-time') return plausibleTime;
  if (name === 'email') return fc.emailAddress();
  const matchingText = schema.pattern
    ? fc.stringMatching(new RegExp(schema.pattern))
    : fc.string({ minLength: 8 });
  return fc.oneof(fc.constant(name === 'status' ? 'live' : 'lec'), matchingText);
}

/** The required fields and up to two optional ones. One field is fuzzed in about half of the records. */
function generateRecord(fields, requiredNames = [], fuzzValue = fuzzText) {
  if (fields.length === 0) return fc.constant({});
  const names = fields.map(([name]) => name);
  return fc
    .record({
      values: fc.record(
        Object.fromEntries(fields.map(([name, schema]) => [name, generatePlausible(schema, name)])),
      ),
      optionalNames: fc.subarray(names, { maxLength: Math.min(2, names.length) }),
      fuzzedFields: fc.array(fc.tuple(fc.constantFrom(...names), fuzzValue), { maxLength: 1 }),
    })
    .map(({ values, optionalNames, fuzzedFields }) =>
      Object.fromEntries([
        ...[...requiredNames, ...optionalNames].map(name => [name, values[name]]),
        ...fuzzedFields,
      ]),
    );
}

function generateParameters(operation, location) {
  const parameters = (operation.parameters ?? []).filter(parameter => parameter.in === location);
  return generateRecord(
    parameters.map(({ name, schema }) => [name, schema]),
    parameters.filter(parameter => parameter.required).map(parameter => parameter.name),
  );
}

function generateRequest({ method, path, operation }) {
  const bodySchema = operation.requestBody?.content['application/json'].schema;
  return fc
    .record({
      params: generateParameters(operation, 'path'),
      query: generateParameters(operation, 'query'),
      body: bodySchema
        ? fc
            .oneof({ arbitrary: generatePlausible(bodySchema), weight: 9 }, fuzzJson)
            .map(body => JSON.stringify(body))
        : fc.constant(undefined),
    })
    .map(({ params, query, body }) => ({
      method,
      url: `${path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(params[name]))}?${new URLSearchParams(query)}`,
      headers: body === undefined ? {} : { 'content-type': 'application/json' },
      body,
      // Resolves with the headers, so that an event stream does not hold the test.
      payloadAsStream: true,
    }));
}

it.each(operations)('$method $path answers fuzzed input without a server error', async route => {
  const { app, pool } = await createTestApp();
  // Each resource has a record with an id that the generator often picks.
  await insertTeam(pool, { id: 'lec' });
  await insertPlayer(pool, { id: 'lec', team_id: 'lec' });
  await insertMatch(pool, { id: 'lec', split_id: 'lec', team_a_id: 'lec' });
  await insertNews(pool, { id: 'lec', teamIds: ['lec'] });

  const statusCodes: number[] = [];
  const property = fc.asyncProperty(generateRequest(route), async request => {
    // Logout and deletion end the session, so each request has a user of its own.
    const userHeaders = await insertSignedInUser(pool, { team: ['lec'] });

    const response = await app.inject({ ...request, headers: { ...request.headers, ...userHeaders } });

    statusCodes.push(response.statusCode);
    expect(response.statusCode).toBeLessThan(500);
  });

  await fc.assert(property, { seed: 2027, numRuns: 150 });

  // A run in which most requests stop at authentication reaches no handler.
  expect(statusCodes.filter(statusCode => statusCode !== 401).length).toBeGreaterThan(30);
});
