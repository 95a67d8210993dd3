import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApiDocument from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false })).addSchema(openApiDocument, 'openapi');

/** Returns the OpenAPI operation of a request. A literal path wins over a template. */
export function findOperation({ method, url }) {
  const matchesUrl = (path) => new RegExp(`^${path.replace(/{\w+}/g, '[^/]+')}$`).test(url);
  const path =
    url in openApiDocument.paths ? url : Object.keys(openApiDocument.paths).find(matchesUrl);
  return openApiDocument.paths[path]?.[method.toLowerCase()];
}

export const listOperations = () =>
  Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

/** Returns how a request and its reply depart from server/openapi.json. */
export function listContractViolations(request, reply) {
  const route = `${request.method} ${request.url}`;
  const operation = findOperation(request);
  if (!operation) return [`${route} is not in openapi.json`];

  const parameterNames = (operation.parameters ?? []).map(({ name }) => name);
  const violations = Object.keys(request.params)
    .filter((name) => !parameterNames.includes(name))
    .map((name) => `${route} has no parameter ${name}`);

  const response = operation.responses[reply.status < 400 ? reply.status : 'default'];
  if (!response) return [...violations, `${route} does not answer ${reply.status}`];
  const reference = response.content?.['application/json']?.schema.$ref;
  if (reference && reply.headers['content-type'].includes('json')) {
    const validate = ajv.getSchema(`openapi${reference}`);
    if (!validate(reply.data)) violations.push(`${route}: ${ajv.errorsText(validate.errors)}`);
  }
  return violations;
}
