import type { StandardSchemaV1 } from '@standard-schema/spec';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { describeRoute, resolver, validator, type DescribeRouteOptions } from 'hono-openapi';
import * as v from 'valibot';
import { FAILURES, refuse } from '@sticker-trade/core/errors/failures';
import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import { identityOf, type Call, type Env } from './request';

/** `social` routes need the age declaration and a finished profile. */
export type Access = 'public' | 'signed-in' | 'social';

interface RouteSpec {
  summary: string;
  access: Access;
  /** The JSON reply's schema, or the media type of another kind of reply. */
  reply: v.GenericSchema | string;
  /** The body is an image's bytes. */
  image?: true;
}

/** Checks such as "is storable" have no JSON Schema form, and are left out of the reference. */
const TO_JSON_SCHEMA = { options: { errorMode: 'ignore' } };

const failureSchema = v.pipe(
  v.object({ error: v.looseObject({ code: v.picklist(Object.keys(FAILURES)) }) }),
  v.metadata({ ref: 'Failure' }),
);

function describe({ summary, access, reply, image }: RouteSpec): DescribeRouteOptions {
  const json = (schema: v.GenericSchema) => ({
    'application/json': { schema: resolver(schema, TO_JSON_SCHEMA) },
  });
  return {
    summary,
    ...{ 'x-access': access },
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(image && { requestBody: { required: true, content: { 'image/*': {} } } }),
    responses: {
      200: {
        description: 'Done',
        content: typeof reply === 'string' ? { [reply]: {} } : json(reply),
      },
      default: { description: 'A failure', content: json(failureSchema) },
    },
  };
}

function checkAccess(c: Call, access: Access): void {
  if (access === 'public') return;
  const { adult, hasProfile } = identityOf(c);
  if (access === 'social' && !adult) refuse({ code: 'adult-required' });
  if (access === 'social' && !hasProfile) refuse({ code: 'profile-required' });
}

export function limitBody(limit: 'imageBytes' | 'jsonBytes'): MiddlewareHandler<Env> {
  const max = SIZE_LIMITS[limit];
  return bodyLimit({ maxSize: max, onError: () => refuse({ code: 'too-large', limit, max }) });
}

/** Heads every route: it guards access and body size, and describes the route in the reference. */
export function route(spec: RouteSpec): MiddlewareHandler<Env> {
  const limited = limitBody(spec.image ? 'imageBytes' : 'jsonBytes');
  const guard: MiddlewareHandler<Env> = (c, next) => {
    checkAccess(c, spec.access);
    return c.req.method === 'GET' ? next() : limited(c, next);
  };
  return Object.assign(guard, describeRoute(describe(spec)));
}

type Validator<Target extends string, Schema extends v.GenericSchema> = MiddlewareHandler<
  Env,
  string,
  { in: Record<Target, v.InferInput<Schema>>; out: Record<Target, v.InferOutput<Schema>> }
>;

function refuseIssues(issues: readonly StandardSchemaV1.Issue[]): never {
  return refuse({
    code: 'invalid',
    issues: issues.slice(0, 10).map(({ path = [], message }) => ({
      path: path.map((step) => String(typeof step === 'object' ? step.key : step)).join('.'),
      message: message.slice(0, 200),
    })),
  });
}

function validate<Target extends 'json' | 'query' | 'param'>(target: Target) {
  return <Schema extends v.GenericSchema>(schema: Schema): Validator<Target, Schema> =>
    validator(
      target,
      schema,
      (result) => (result.success ? undefined : refuseIssues(result.error)),
      TO_JSON_SCHEMA,
    ) as Validator<Target, Schema>;
}

/** Read the validated value with `c.req.valid('query')`, `'param'` or, for `body`, `'json'`. */
export const query = validate('query');
export const param = validate('param');

/** Hono takes a body of another type for `{}`, so a write would succeed without what was sent. */
export function body<Schema extends v.GenericSchema>(schema: Schema): Validator<'json', Schema> {
  const validated = validate('json')(schema);
  const guard: Validator<'json', Schema> = async (c, next) => {
    const isJson = /^application\/json\s*(;|$)/i.test(c.req.header('Content-Type') ?? '');
    if (!isJson && (await c.req.text()) !== '') {
      refuseIssues([{ message: 'Send the body with Content-Type: application/json' }]);
    }
    return validated(c, next);
  };
  return Object.assign(guard, validated);
}
