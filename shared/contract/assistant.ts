import { z } from 'zod';
import { categoryResource } from './categories';
import { choreResource } from './chores';
import { defineEndpoint } from './endpoint';
import { eventDetailsSchema, eventTimeSchema } from './events';
import { TEXT_LIMITS } from './limits';
import { listItemResource } from './lists';
import { createTextSchema, dateSchema, idParamsSchema, idSchema, nameRule } from './primitives';
import { HOUSEHOLD_ROLES, MEMBER_ROLES } from './roles';

export const PROPOSAL_ID_PREFIX = 'proposal-';
export const MAX_PROPOSED_ITEMS = 100;

const itemTextSchema = listItemResource.fields.shape.text;
const categoryShape = { category: categoryResource.fields.nullable() };
/** The titles of the events that overlap the proposed time. */
const clashShape = { clashTitles: z.array(z.string()) };
const listShape = { listId: idSchema, listName: z.string() };
/** An existing occurrence, as it was when the action was proposed. */
const occurrenceShape = {
  ...categoryShape,
  occurrenceId: idSchema,
  title: z.string(),
  time: eventTimeSchema,
  isRepeating: z.boolean(),
  /** The action also applies to every later occurrence of the series. */
  includesFollowing: z.boolean().optional(),
};

/** What Confirm will write, together with the names that its card displays. */
export const proposedActionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('event'),
    fields: eventDetailsSchema,
    memberNames: z.array(z.string()),
    ...categoryShape,
    ...clashShape,
  }),
  z.object({
    kind: z.literal('listItems'),
    ...listShape,
    /** Confirm creates the list too. */
    isNewList: z.boolean().optional(),
    items: z.array(itemTextSchema).min(1).max(MAX_PROPOSED_ITEMS),
    /** Those of `items` that the list already holds unchecked. */
    duplicateItems: z.array(z.string()),
  }),
  z.object({ kind: z.literal('chore'), fields: choreResource.fields, assigneeName: z.string() }),
  z.object({
    kind: z.literal('moveEvent'),
    ...occurrenceShape,
    newTime: eventTimeSchema,
    ...clashShape,
  }),
  z.object({ kind: z.literal('deleteEvent'), ...occurrenceShape }),
  z.object({
    kind: z.literal('checkItems'),
    ...listShape,
    items: z
      .array(z.object({ id: idSchema, text: z.string() }))
      .min(1)
      .max(MAX_PROPOSED_ITEMS),
  }),
  z.object({
    kind: z.literal('checkChore'),
    choreId: idSchema,
    fields: choreResource.fields,
    assigneeName: z.string(),
    date: dateSchema,
  }),
]);
export type ProposedAction = z.infer<typeof proposedActionSchema>;
export type ActionOf<Kind extends ProposedAction['kind']> = Extract<ProposedAction, { kind: Kind }>;

const proposalSchema = z.object({
  /** Also the id of the event or chore that the action creates. */
  id: idSchema,
  /** `replaced`: a later message corrected it. `outdated`: its target changed before Confirm. */
  status: z.enum(['open', 'confirmed', 'cancelled', 'undone', 'replaced', 'outdated']),
  action: proposedActionSchema,
});
export type Proposal = z.infer<typeof proposalSchema>;

const replySchema = z.object({
  /** `clarify` asks for a missing part; `none` means that there is nothing to do. */
  kind: z.enum(['proposal', 'answer', 'clarify', 'none']),
  /** Plain text. It begins with one line for each card, which reads that card aloud. */
  text: z.string(),
  /** Suggested next messages. */
  choices: z.array(z.string()),
  /** What the message asks to write. Each request in it has a card, which is decided separately. */
  proposedAction: z.object({ cards: z.array(proposalSchema).min(1) }).optional(),
});
export type AssistantReply = z.infer<typeof replySchema>;

const messageSchema = z.object({
  id: idSchema,
  /** The id of the member or wall that sent the message. */
  authorId: idSchema,
  text: z.string(),
  createdAt: z.iso.datetime(),
  reply: replySchema,
});
export type AssistantMessage = z.infer<typeof messageSchema>;

function isLocale(locale: string): boolean {
  try {
    return Intl.getCanonicalLocales(locale).length === 1;
  } catch {
    return false;
  }
}

export const sendMessageEndpoint = defineEndpoint({
  summary: 'Send a message to the assistant. It writes no record.',
  method: 'post',
  path: '/assistant/messages',
  roles: HOUSEHOLD_ROLES,
  feature: 'assistant',
  body: z.object({
    /** Made by the client. Resending an id returns the stored reply. */
    id: idSchema,
    /** The device whose history holds the message. A wall may name only itself. */
    deviceId: idSchema,
    text: createTextSchema(TEXT_LIMITS.assistantMessage),
    /** Decides the order of day and month in "4/6", and how replies write dates and times. */
    locale: z.string().max(64).refine(isLocale, nameRule('knownLocale')).default('en-US'),
    uses24HourClock: z.boolean().optional(),
  }),
  response: messageSchema.extend({
    /** Earlier cards that this message replaced or cancelled. */
    closedProposals: z.array(proposalSchema),
  }),
});

const deviceQuerySchema = z.object({ deviceId: idSchema });

export const listMessagesEndpoint = defineEndpoint({
  summary: "Read one page of a device's assistant history, newest first.",
  method: 'get',
  path: '/assistant/messages',
  roles: MEMBER_ROLES,
  feature: 'assistant',
  query: deviceQuerySchema.extend({ cursor: z.coerce.number<number>().int().min(0).optional() }),
  response: z.object({ messages: z.array(messageSchema), nextCursor: z.int().nullable() }),
});

export const clearMessagesEndpoint = defineEndpoint({
  summary: "Delete a device's assistant history.",
  method: 'delete',
  path: '/assistant/messages',
  roles: MEMBER_ROLES,
  query: deviceQuerySchema,
});

/** Each decision is idempotent and returns the card. A wall decides only its own cards. */
const DECISION_OPTIONS = {
  method: 'post',
  roles: HOUSEHOLD_ROLES,
  feature: 'assistant',
  params: idParamsSchema,
  response: proposalSchema,
} as const;

export const PROPOSAL_ENDPOINTS = {
  confirm: defineEndpoint({
    ...DECISION_OPTIONS,
    summary: 'Apply an open card once, or mark it outdated if its target has changed.',
    path: '/assistant/proposals/:id/confirm',
  }),
  cancel: defineEndpoint({
    ...DECISION_OPTIONS,
    summary: 'Cancel an open card.',
    path: '/assistant/proposals/:id/cancel',
  }),
  undo: defineEndpoint({
    ...DECISION_OPTIONS,
    summary: 'Revert a confirmed card.',
    path: '/assistant/proposals/:id/undo',
  }),
};
export type ProposalDecision = keyof typeof PROPOSAL_ENDPOINTS;
