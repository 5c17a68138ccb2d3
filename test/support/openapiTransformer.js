/** Loads openapi.yaml as JSON Schema. Jest caches the result, which saves a parse a test file. */
const { parse } = require('yaml');

function convertSchema(key, value) {
  if (value?.type === 'object' && value.properties) value.additionalProperties ??= false;
  if (value?.nullable !== true) return value;
  // Ajv accepts `nullable` only beside `type`.
  const { nullable, ...schema } = value;
  return { if: { type: 'null' }, else: schema };
}

module.exports = {
  process(source) {
    const document = JSON.stringify(parse(source), convertSchema);
    return { code: `module.exports = JSON.parse(${JSON.stringify(document)});` };
  },
};
