import { convertSchema } from '@sodaru/yup-to-json-schema';
import { version } from '../version.js';

const asJson = (schema) => ({ 'application/json': { schema } });

const UPLOAD = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  },
};

const ERROR = {
  type: 'object',
  required: ['error'],
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { type: 'string' },
        message: { type: 'string' },
        fields: { type: 'object', additionalProperties: { type: 'string' } },
      },
    },
  },
};

function parametersOf({ method, path, query, access, carriesPassword }) {
  const { properties = {}, required = [] } = query ? convertSchema(query) : {};
  const takesKey = method === 'POST' && access !== 'anyone' && !carriesPassword;
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(takesKey
      ? [{ name: 'Idempotency-Key', in: 'header', schema: { type: 'string', minLength: 1, maxLength: 200 } }]
      : []),
  ];
}

function describeOperation(operation) {
  const { feature, summary, access, body, uploadLimit, status = 200 } = operation;
  const content = uploadLimit ? UPLOAD : body && asJson(convertSchema(body));
  return {
    tags: [feature],
    summary,
    'x-access': access,
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    parameters: parametersOf(operation),
    requestBody: content && { required: true, content },
    responses: {
      [status]: { description: 'Success' },
      default: { description: 'A refusal', content: asJson({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function describeApi(operations) {
  const paths = {};
  for (const operation of operations) {
    const path = operation.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [operation.method.toLowerCase()]: describeOperation(operation) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Leave Claims', version },
    paths,
    components: {
      schemas: { Error: ERROR },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
