// Routing and validation, both read from the OpenAPI file.
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

const CONTRACT_PATH = join(__dirname, '../../server/api/openapi.yaml');

/** JSON Schema has no `nullable`, and Ajv accepts it only beside a `type`. */
function convertNullable(key, value) {
  if (value?.nullable !== true) {
    return value;
  }
  const schema = { ...value, nullable: undefined };
  return { anyOf: [{ type: 'null' }, schema] };
}

export const contract = parse(
  readFileSync(CONTRACT_PATH, 'utf8'),
  convertNullable,
);

const ajv = addFormats(new Ajv({ strict: false }));
ajv.addSchema({ components: contract.components }, 'contract');

const resolveReference = item =>
  item?.$ref
    ? item.$ref
        .split('/')
        .slice(1)
        .reduce((parent, name) => parent[name], contract)
    : item;

function createValidator(schema) {
  return ajv.compile(
    JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"contract#/')),
  );
}

/** @returns {(body: any) => void} Throws if `body` is not the JSON that `message` declares. */
function createBodyCheck(message, description) {
  const schema =
    resolveReference(message)?.content?.['application/json']?.schema;
  let validate;
  return body => {
    validate ??= schema && createValidator(schema);
    if (validate && !validate(body)) {
      throw new Error(
        `${description} breaks openapi.yaml: ${ajv.errorsText(validate.errors)}`,
      );
    }
  };
}

const operations = Object.entries(contract.paths).flatMap(([route, methods]) =>
  Object.entries(methods)
    .filter(([, operation]) => operation.operationId)
    .map(([method, { operationId, requestBody, responses, security }]) => {
      const [statusCode] = Object.keys(responses);
      return {
        operationId,
        method: method.toUpperCase(),
        pattern: new RegExp(`^${route.replace(/\{\w+\}/, '([^/]+)')}$`),
        isPublic: security?.length === 0,
        statusCode: Number(statusCode),
        checkRequest: createBodyCheck(requestBody, `${operationId} request`),
        checkResponse: createBodyCheck(
          responses[statusCode],
          `${operationId} response`,
        ),
        checkError: createBodyCheck(responses.default, `${operationId} error`),
      };
    }),
);

/** @returns The operation, with the `id` in `path`. */
export function findOperation(method, path) {
  const operation = operations.find(
    item => item.method === method && item.pattern.test(path),
  );
  if (!operation) {
    throw new Error(`openapi.yaml has no operation for ${method} ${path}`);
  }
  return { ...operation, id: path.match(operation.pattern)[1] };
}
