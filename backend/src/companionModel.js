import { readFileSync } from 'node:fs';
import * as v from 'valibot';

const SYSTEM_PROMPT = readFileSync(new URL('companionPrompt.md', import.meta.url), 'utf8');

// Below the app's timeout of 20 s, so that a reply which the app would not wait for is not counted.
const DEFAULT_TIMEOUT_MS = 18_000;

// A retry of a refused request is refused again, so a refusal becomes a reply and not an error. It
// is flagged because providers refuse self-harm content, and the model has then assessed no risk.
const REFUSAL_RESULT = {
  reply:
    'I’m not able to respond to that, but I’m still listening. If you might be in danger, please tap Get help now to reach a person.',
  flagged: true,
};

const completionSchema = v.object({
  choices: v.looseTuple([
    v.object({
      finish_reason: v.nullish(v.string()),
      message: v.object({ content: v.nullish(v.string()), refusal: v.nullish(v.string()) }),
    }),
  ]),
});

const contentSchema = v.pipe(
  v.object({ reply: v.pipe(v.string(), v.trim()), flagged: v.boolean() }),
  // An error would discard the flag.
  v.check(({ reply, flagged }) => reply !== '' || flagged),
);

// The errors of JSON.parse and valibot quote their input, which must not reach the logs.
function parseJson(json, { schema, name }) {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  if (!result.success) {
    throw new Error(`${name} is not JSON of the expected shape`);
  }
  return result.output;
}

/** An adapter for any OpenAI-compatible chat completions endpoint. */
export function createCompanionModel({ baseUrl, apiKey, model, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const url = `${baseUrl.replace(/\/$/, '')}/chat/completions`;

  async function requestCompletion(messages) {
    const response = await fetch(url, {
      method: 'POST',
      headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
      body: JSON.stringify({
        model,
        response_format: { type: 'json_object' },
        messages: [
          { role: 'system', content: SYSTEM_PROMPT },
          ...messages.map(({ role, text }) => ({ role, content: text })),
        ],
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`POST /chat/completions returned status ${response.status}`);
    }
    return parseJson(body, { schema: completionSchema, name: 'response body' });
  }

  return {
    /** Takes [{ role, text }] and returns { reply, flagged }. */
    async generateReply(messages) {
      const [choice] = (await requestCompletion(messages)).choices;
      if (choice.message.refusal || choice.finish_reason === 'content_filter') {
        return REFUSAL_RESULT;
      }
      const result = parseJson(choice.message.content, {
        schema: contentSchema,
        name: 'message.content',
      });
      return result.reply === '' ? REFUSAL_RESULT : result;
    },
  };
}
