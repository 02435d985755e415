import * as v from 'valibot';

const MINIMUM_SECRET_LENGTH = 32;

export const textSchema = v.pipe(v.string(), v.nonEmpty());
const urlSchema = v.pipe(v.string(), v.url());

const environmentSchema = v.object({
  DATABASE_URL: textSchema,
  HOST: v.optional(textSchema, '0.0.0.0'),
  PORT: v.optional(v.pipe(v.string(), v.digits(), v.toNumber(), v.maxValue(65_535)), '8787'),
  TRUST_PROXY: textSchema,
  HASH_SECRET: v.pipe(v.string(), v.minLength(MINIMUM_SECRET_LENGTH)),
  SMTP_URL: v.pipe(urlSchema, v.regex(/^smtps?:/)),
  MAIL_FROM: textSchema,
  COMPANION_BASE_URL: v.pipe(urlSchema, v.regex(/^https?:/)),
  COMPANION_API_KEY: textSchema,
  COMPANION_MODEL: textSchema,
});

// The description omits the received value, which can be a secret.
function describeIssue(issue) {
  const rule = [issue.type, issue.expected].filter(Boolean).join(' ');
  return `${v.getDotPath(issue)} ${issue.input ? `must satisfy ${rule}` : 'is not set'}`;
}

/** Parses `environment` with a valibot object schema. The error names every invalid variable. */
export function parseEnvironment(schema, environment) {
  const result = v.safeParse(schema, environment, { abortPipeEarly: true });
  if (!result.success) {
    throw new Error(`Invalid environment: ${result.issues.map(describeIssue).join('; ')}`);
  }
  return result.output;
}

export function readConfiguration(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY === 'false' ? false : variables.TRUST_PROXY,
    hashSecret: variables.HASH_SECRET,
    logger: true,
    mail: { smtpUrl: variables.SMTP_URL, from: variables.MAIL_FROM },
    companion: {
      baseUrl: variables.COMPANION_BASE_URL,
      apiKey: variables.COMPANION_API_KEY,
      model: variables.COMPANION_MODEL,
    },
  };
}
