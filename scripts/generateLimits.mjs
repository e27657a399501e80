// Writes the field limits of openapi.yaml's `…Fields` schemas for the app's forms.
import { readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'yaml';

const { schemas } = parse(
  readFileSync('server/api/openapi.yaml', 'utf8'),
).components;

function getFieldLimits(property) {
  return {
    minLength: property.minLength,
    maxLength: property.maxLength,
    minimum: property.minimum,
    maximum: property.maximum,
    maxItems: property.maxItems,
    decimalPlaces: property['x-decimal-places'],
  };
}

function getEntityLimits(entity) {
  const schemaName = `${entity[0].toUpperCase()}${entity.slice(1)}Fields`;
  return Object.fromEntries(
    Object.entries(schemas[schemaName].properties).map(([field, property]) => [
      field,
      getFieldLimits(property),
    ]),
  );
}

const limits = Object.fromEntries(
  schemas.Change.properties.entity.enum.map(entity => [
    entity,
    getEntityLimits(entity),
  ]),
);
writeFileSync(
  'src/domain/limits.gen.json',
  `${JSON.stringify(limits, null, 2)}\n`,
);
