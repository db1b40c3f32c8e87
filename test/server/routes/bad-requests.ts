import { buildPath } from '@pergola/api';

import { listFields, replaceField } from './request-fields';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const DATE = /^\d{4}-\d\d-\d\d/;

function findLimit({ rules = [] }, ruleName) {
  return rules.find(({ name }) => name === ruleName)?.args.limit;
}

function listInvalidValues({ path: [part], description, value }) {
  const max = findLimit(description, 'max');
  // Everything in an address is text, so its only wrong type is a repeated query parameter.
  const wrongTypes = {
    params: [],
    query: [['a', 'b']],
    body: [description.type === 'boolean' ? 'yes' : true],
  }[part];
  if (description.type === 'number') return [...wrongTypes, 1e300, findLimit(description, 'min') - 1];
  if (description.type !== 'string') return [...wrongTypes, 'a\0'];
  const impossibleDates = DATE.test(value)
    ? ['2027-02-30', '2027-13-01'].map((date) => value.replace(DATE, date))
    : [];
  return [...wrongTypes, 'a\0', '9'.repeat((max ?? 400) + 1), ...impossibleDates];
}

function listMalformedAddresses(route, sample) {
  if (route.params === undefined) return {};
  const [name] = Object.keys(sample.params);
  const path = buildPath(route, { ...sample.params, [name]: 'VALUE' });
  return {
    'a truncated escape sequence': { path: path.replace('VALUE', '%E0%A4%A') },
    'an over-long parameter': { path: path.replace('VALUE', 'a'.repeat(2000)) },
  };
}

function listMalformedBodies(route) {
  if (route.body === undefined && route.maxUploadBytes === undefined) return {};
  const oversizeLength = (route.maxUploadBytes ?? MAX_JSON_BODY_BYTES) + 1;
  return {
    'truncated JSON': { rawBody: '{"id":', headers: { 'content-type': 'application/json' } },
    'a JSON number': { rawBody: '1', headers: { 'content-type': 'application/json' } },
    'deep nesting': {
      rawBody: `${'{"a":'.repeat(5000)}1${'}'.repeat(5000)}`,
      headers: { 'content-type': 'application/json' },
    },
    'a __proto__ key': { rawBody: '{"__proto__":{"a":1}}', headers: { 'content-type': 'application/json' } },
    XML: { rawBody: '<a/>', headers: { 'content-type': 'application/xml' } },
    'plain text': { rawBody: 'text', headers: { 'content-type': 'text/plain' } },
    ...(route.body && { 'a file': { rawBody: '', headers: { 'content-type': 'application/octet-stream' } } }),
    'truncated multipart': {
      rawBody: '--a\r\n',
      headers: { 'content-type': 'multipart/form-data; boundary=a' },
    },
    'an oversize body': { rawBody: '', headers: { 'content-length': oversizeLength } },
  };
}

function createVariant(sample, path, value) {
  return {
    label: `${path.join('.')} = ${JSON.stringify(value).slice(0, 30)}`,
    input: replaceField(sample, path, value),
  };
}

/** Variants of a valid `sample`, each with one fault. */
export function listBadRequests(route, sample) {
  const malformedRequests = { ...listMalformedAddresses(route, sample), ...listMalformedBodies(route) };
  return [
    ...listFields(route, sample).flatMap((field) =>
      listInvalidValues(field).map((value) => createVariant(sample, field.path, value)),
    ),
    ...Object.entries(malformedRequests).map(([label, changes]) => ({
      label,
      input: { ...sample, ...changes },
    })),
  ];
}

/** Variants of `sample` that its schemas allow: one with every number at its minimum, and one at its maximum. */
export function listBoundaryRequests(route, sample) {
  const numberFields = listFields(route, sample).filter(
    ({ description, path }) =>
      description.type === 'number' && !['version', 'revision'].includes(path.at(-1)),
  );
  if (numberFields.length === 0) return [];
  return ['min', 'max'].map((ruleName) =>
    numberFields.reduce(
      (input, { path, description }) => replaceField(input, path, findLimit(description, ruleName)),
      sample,
    ),
  );
}
