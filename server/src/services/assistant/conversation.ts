import { listProposals } from '@alcove/shared/assistant/replies';
import { MINUTE_MS } from '@alcove/shared/calendar/dates';
import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import type {
  AssistantMessage,
  Proposal,
  sendMessageEndpoint,
} from '@alcove/shared/contract/assistant';
import type { ParsedRequest } from '@alcove/shared/contract/endpoint';
import { createForbiddenError, createNotFoundError } from '@alcove/shared/contract/errors';
import type { RecordSnapshot } from '@alcove/shared/contract/sync';
import { RecordIndex } from '@alcove/shared/sync/RecordIndex';
import type { HouseholdCaller } from '../auth/callers';
import type { Database } from '../database/database';
import type { Services } from '../services';
import { topicSchema, type Topic } from './commands';
import { composeReply, type Turn } from './composeReply';
import { publishHistoryChange, readMessage } from './history';
import { getLocaleConventions } from './locales';
import type { LanguageModel } from './model/languageModel';

/** After this long, a message no longer continues its author's previous one. */
const TOPIC_TIMEOUT_MS = 15 * MINUTE_MS;

const topicsSchema = topicSchema.array().catch([]);

interface MessageRequest {
  caller: HouseholdCaller;
  body: ParsedRequest<typeof sendMessageEndpoint>['body'];
  /** Aborts when the client stops waiting. */
  signal: AbortSignal;
}

interface ConversationRow {
  snapshots: RecordSnapshot[] | null;
  topics: unknown;
  statuses: Record<string, Proposal['status']> | null;
}

/** After Confirm, "make it 4pm" moves the event and "and eggs" adds to the same list. */
function updateTopic(topic: Topic, statuses: ConversationRow['statuses']): Topic[] {
  const { command, proposalId, referent } = topic;
  const status = proposalId ? statuses?.[proposalId] : 'open';
  if (status === 'open') return [topic];
  if (status !== 'confirmed') return [];
  if (command.intent === 'addItems') return [{ command: { ...command, items: [] } }];
  if (!referent) return [];
  return [{ command: { intent: 'moveEvent', ...referent, newSchedule: {} }, referent }];
}

// Every message runs the two statements below, so each is prepared and takes one round trip.

async function readConversation(
  database: Database,
  caller: HouseholdCaller,
  deviceId: string,
  nowMs: number,
) {
  const {
    rows: [row],
  } = await database.$client.query<ConversationRow>({
    name: 'select_conversation',
    text: `with previous as (
        select topics, created_at from assistant_messages where device_id = $2 and author_id = $3
        order by sequence desc limit 1)
      select
        (select json_agg(found) from (
          select resource, id, data from records where household_id = $1 and data is not null
            and resource in ('household', 'member', 'device', 'list', 'category')) found) as snapshots,
        (select topics from previous where created_at > $4),
        (select json_object_agg(topic ->> 'proposalId',
            (select status from assistant_proposals where id = topic ->> 'proposalId'))
          from previous, jsonb_array_elements(topics) topic where topic ? 'proposalId') as statuses`,
    values: [caller.householdId, deviceId, caller.id, new Date(nowMs - TOPIC_TIMEOUT_MS)],
  });
  return {
    records: new RecordIndex(row?.snapshots ?? []),
    topics: topicsSchema
      .parse(row?.topics ?? [])
      .flatMap((topic) => updateTopic(topic, row?.statuses ?? null)),
  };
}

/** Returns the cards that the turn closed, or undefined when the message's id is already stored. */
async function storeTurn(
  database: Database,
  deviceId: string,
  message: AssistantMessage,
  { topics, closure }: Turn,
) {
  const { proposedAction: _proposedAction, ...reply } = message.reply;
  const { rows } = await database.$client.query<{ closedProposals: Proposal[] }>({
    name: 'insert_assistant_message',
    text: `with message as (
        insert into assistant_messages (device_id, id, author_id, text, created_at, reply, topics)
        select id, $2, $3, $4, $5, $6, $7 from devices where id = $1 for key share
        on conflict do nothing returning sequence),
      opened as (
        insert into assistant_proposals (id, message_sequence, position, action)
        select proposal ->> 'id', sequence, position, proposal -> 'action'
        from message, jsonb_array_elements($8) with ordinality as proposals (proposal, position)),
      closed as (
        update assistant_proposals set status = $10 from message
        where id = any($9) and status = 'open' returning id, status, action)
      select (select coalesce(json_agg(closed), '[]') from closed) as "closedProposals" from message`,
    values: [
      deviceId,
      message.id,
      message.authorId,
      message.text,
      message.createdAt,
      ...[reply, topics, listProposals(message.reply)].map((value) => JSON.stringify(value)),
      closure.proposalIds,
      closure.status,
    ],
  });
  return rows[0]?.closedProposals;
}

/** Replies to a message and adds both to the device's history. */
export async function sendMessage(
  { database, clock }: Services,
  model: LanguageModel | undefined,
  { caller, body, signal }: MessageRequest,
) {
  const { id, deviceId, text, locale } = body;
  const { id: authorId, householdId } = caller;
  if (caller.role === 'device' && deviceId !== authorId)
    throw createForbiddenError('deviceId must be the calling device');
  const nowMs = clock.now();
  const { records, topics } = await readConversation(database, caller, deviceId, nowMs);
  const timeZone = records.get('household', householdId)?.timeZone;
  if (!timeZone || !records.has('device', deviceId)) throw createNotFoundError('device', deviceId);

  const today = toLocalDateTime(nowMs, timeZone).date;
  const { formatter } = getLocaleConventions(body);
  const context = {
    ...formatter,
    database,
    householdId,
    records,
    authorId,
    locale,
    timeZone,
    nowMs,
    today,
  };
  const turn = await composeReply({ text, topics, model, signal }, context);

  const message = {
    id,
    authorId,
    text,
    createdAt: new Date(nowMs).toISOString(),
    reply: turn.reply,
  };
  const closedProposals = await storeTurn(database, deviceId, message, turn);
  if (!closedProposals)
    return { ...(await readMessage(database, deviceId, id)), closedProposals: [] };
  await publishHistoryChange(database, householdId, deviceId);
  return { ...message, closedProposals };
}
