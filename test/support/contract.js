import Ajv from 'ajv';

import openapi from '../../server/openapi.yaml';

let ajv;

/** Formats are not checked, so that tests can use readable ids. */
function getAjv() {
  ajv ??= new Ajv({ strict: false, validateFormats: false, validateSchema: false }).addSchema(
    { components: openapi.components },
    'openapi',
  );
  return ajv;
}

/** Returns a message for each way in which `data` differs from the `$ref` or array `schema`. */
function listDifferences(schema, data) {
  if (schema.type === 'array') {
    if (!Array.isArray(data)) return ['must be array'];
    return data.flatMap((item) => listDifferences(schema.items, item));
  }
  const validate = getAjv().getSchema(`openapi${schema.$ref}`);
  if (validate(data)) return [];
  return validate.errors.map(
    ({ instancePath, message, params }) => `${instancePath} ${message} ${JSON.stringify(params)}`,
  );
}

export function listSchemaErrors(schemaName, data) {
  return listDifferences({ $ref: `#/components/schemas/${schemaName}` }, data);
}

function findOperation(route) {
  const [method, path] = route.split(' ');
  const matchesPath = (template) =>
    new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(path);
  const template = openapi.paths[path] ? path : Object.keys(openapi.paths).find(matchesPath);
  return openapi.paths[template]?.[method.toLowerCase()];
}

const getJsonSchema = (definition) => definition?.content?.['application/json']?.schema;

/** Returns the documented success status of `route`, or 200 for a route outside openapi.yaml. */
export function getSuccessStatus(route) {
  return Number(Object.keys(findOperation(route)?.responses ?? {})[0] ?? 200);
}

/** Compares the `response` to a `route` such as `GET /me` with openapi.yaml, if it is in there. */
export function listResponseErrors(route, { status, data }) {
  const operation = findOperation(route);
  if (!operation) return [];
  // A proxy in front of the server answers a 5xx without the error body.
  if (status >= 500 && !data.code) return [];
  if (status >= 400) return listSchemaErrors('ApiError', data);
  if (!operation.responses[status]) return [`status ${status} is not documented`];
  const schema = getJsonSchema(operation.responses[status]);
  if (schema) return listDifferences(schema, data);
  return data ? ['must have no body'] : [];
}

/** Compares a request `body` with openapi.yaml, if `route` takes JSON. */
export function listRequestErrors(route, body) {
  const schema = getJsonSchema(findOperation(route)?.requestBody);
  return schema ? listDifferences(schema, body) : [];
}
