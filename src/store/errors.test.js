import { contract } from '../../dev/memoryApi/contract';
import { ERROR_MESSAGES, FIELD_RULE_MESSAGES } from './errorMessages';
import { describeError } from './errors';

const { schemas } = contract.components;

test('every error code of the API has a message', () => {
  expect(schemas.ErrorCode.enum.filter(code => !ERROR_MESSAGES[code])).toEqual(
    [],
  );
});

test('every field rule of the API has a message', () => {
  expect(Object.keys(FIELD_RULE_MESSAGES)).toEqual(
    schemas.Error.properties.fields.additionalProperties.enum,
  );
});

test('a validation error names each field', () => {
  const fields = { qty: 'too_small', title: 'required' };

  expect(describeError({ code: 'validation_failed', fields })).toBe(
    'Quantity is too small. Job title is required.',
  );
});

test('a technical message is never shown', () => {
  expect(describeError(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Try again.',
  );
});
