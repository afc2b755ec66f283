import { ApiError } from '@alcove/shared/contract/errors';
import { normalizeText } from '@alcove/shared/contract/primitives';
import type { RecordIndex } from '@alcove/shared/sync/RecordIndex';
import { OpenAI } from 'openai';
import { z } from 'zod';
import { consumeRateLimit, createRateLimiter } from '../../database/rateLimits';
import type { Services } from '../../services';
import type { Command, Topic } from '../commands';
import type { ReplyContext } from '../context';
import { buildPrompt, modelReplySchema } from './prompt';

const HOUSEHOLD_RATE_LIMIT = { name: 'languageModel', maxCount: 120, windowSeconds: 3600 };
const REFERENCE_FIELDS = {
  listId: 'list',
  categoryId: 'category',
  memberId: 'member',
  memberIds: 'member',
} as const;

export type LanguageModel = NonNullable<ReturnType<typeof createLanguageModel>>;

function checkReferences(command: Command, records: RecordIndex): void {
  const fields: Record<string, unknown> = command;
  for (const [field, resource] of Object.entries(REFERENCE_FIELDS)) {
    const ids = [fields[field] ?? []].flat() as string[];
    if (!ids.every((id) => records.has(resource, id)))
      throw new Error(`${field} names no ${resource} of the household`);
  }
}

/** Models write null for absent fields, and their strings may hold characters that jsonb rejects. */
function normalizeJsonValue(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? normalizeText(value) : (value ?? undefined);
}

function parseCompletion({ choices: [choice] }: OpenAI.ChatCompletion, records: RecordIndex) {
  if (!choice?.message.content || choice.message.refusal || choice.finish_reason !== 'stop') {
    throw new Error(`completion is refused or incomplete (finish_reason ${choice?.finish_reason})`);
  }
  const reply = modelReplySchema.parse(JSON.parse(choice.message.content, normalizeJsonValue));
  reply.commands.forEach((command) => checkReferences(command, records));
  return reply;
}

/** Returns undefined when the operator has not set `MODEL_URL`. */
export function createLanguageModel({ config, database, logger }: Services) {
  if (!config.MODEL_URL) return undefined;
  const limiter = createRateLimiter(database, HOUSEHOLD_RATE_LIMIT);
  const schema = z.toJSONSchema(modelReplySchema, {
    io: 'input',
    // Grammar-based servers support only a subset of regular expressions.
    override: ({ jsonSchema }) => void delete jsonSchema.pattern,
  });
  // Each option is explicit, so that the client takes none from the OPENAI_* environment variables.
  const client = new OpenAI({
    baseURL: config.MODEL_URL,
    apiKey: config.MODEL_API_KEY ?? 'none',
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
    fetchOptions: { redirect: 'error' },
  });

  return {
    /** Throws `assistant_unavailable` on a timeout, a refusal or an invalid reply. */
    async interpretMessage(
      text: string,
      topics: readonly Topic[],
      context: ReplyContext,
      signal: AbortSignal,
    ) {
      await consumeRateLimit(limiter, context.householdId);
      const timeoutSignal = AbortSignal.timeout(config.MODEL_TIMEOUT_MS);
      try {
        const completion = await client.chat.completions.create(
          {
            model: config.MODEL_NAME,
            messages: buildPrompt(text, topics, context),
            response_format: { type: 'json_schema', json_schema: { name: 'commands', schema } },
          },
          // Unlike the client's own timeout, the signal also covers a body that stalls.
          { signal: AbortSignal.any([signal, timeoutSignal]) },
        );
        return parseCompletion(completion, context.records);
      } catch (error) {
        // An error's message can quote the family's words, so only its type and status are logged.
        const status: unknown = error instanceof OpenAI.APIError ? error.status : undefined;
        logger.warn(
          {
            errorType: (error as Error).constructor.name,
            status,
            isTimeout: timeoutSignal.aborted,
          },
          'language model request failed',
        );
        throw new ApiError(503, 'assistant_unavailable', 'the language model gave no valid reply');
      }
    },
  };
}
