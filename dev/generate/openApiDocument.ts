import { API_PREFIX, type Contract } from '@pado/core/api/contract';
import { ERROR_STATUS } from '@pado/core/api/errors';
import { z } from 'zod';
import { DEFAULT_MAX_BODY_BYTES } from '../../backend/src/http/readInput';
import { routes } from '../../backend/src/routes';
import { version } from '../../package.json';

export const OPEN_API_FILE = new URL('../../docs/openapi.json', import.meta.url);

const SECURITY: Record<Contract['access'], object[]> = {
  public: [],
  optional: [{}, { token: [] }],
  user: [{ token: [] }],
};

const refusalSchema = z.object({
  success: z.literal(false),
  error: z.object({ code: z.enum(Object.keys(ERROR_STATUS)), message: z.string() }),
});

/** What travels is what a schema takes in, for a reply as much as for a request. */
function jsonSchemaOf(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: 'input' });
  return jsonSchema;
}

const json = (description: string, schema: z.ZodType): object => ({
  description,
  content: { 'application/json': { schema: jsonSchemaOf(schema) } },
});

function inputOf({ method, request, maxBodyBytes = DEFAULT_MAX_BODY_BYTES }: Contract): object {
  if (method === 'post') {
    return { requestBody: { required: true, ...json(`At most ${maxBodyBytes} bytes`, request) } };
  }
  const { properties = {}, required = [] } = jsonSchemaOf(request);
  return {
    parameters: Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  };
}

function operationOf(contract: Contract): object {
  return {
    summary: contract.summary,
    tags: [contract.path.split('/')[1]],
    security: SECURITY[contract.access],
    ...inputOf(contract),
    responses: {
      200: json('Success', z.object({ success: z.literal(true), data: contract.response })),
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function openApiDocument(): string {
  const paths: Record<string, object> = {};
  for (const { contract } of routes) {
    paths[contract.path] = { ...paths[contract.path], [contract.method]: operationOf(contract) };
  }
  const document = {
    openapi: '3.1.0',
    info: { title: 'Pado API', version },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: json('A refusal or a failure', refusalSchema) },
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
