import express, { json, type Response } from 'express';
import { listenOnLoopback } from '../server/listen';
import type { StandIn } from './standIn';

const SLOW_REPLY_MS = 5000;

interface CompletionRequest {
  messages: { role: string; content: string }[];
}

function sendCompletion(response: Response, message: object, finishReason = 'stop'): void {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', content: null, ...message },
  };
  response.json({
    id: 'completion',
    object: 'chat.completion',
    created: 0,
    model: 'scripted',
    choices: [choice],
  });
}

function sendReply(response: Response, reply: object): void {
  sendCompletion(response, { content: JSON.stringify({ commands: [], ...reply }) });
}

const SCRIPTS = {
  'cannot help': (response) => sendReply(response, {}),
  answers: (response, request) =>
    sendReply(response, { answer: `A scripted answer to “${request}”.` }),
  'answers slowly': (response) =>
    void setTimeout(
      () => sendReply(response, { answer: 'A slow scripted answer.' }),
      SLOW_REPLY_MS,
    ).unref(),
  'proposes an event': (response, request) =>
    sendReply(response, {
      commands: [{ intent: 'addEvent', title: request, schedule: { startTime: '18:00' } }],
    }),
  refuses: (response) => sendCompletion(response, { refusal: 'I cannot help with that.' }),
  'is cut off': (response) => sendCompletion(response, { content: '{"commands":[]}' }, 'length'),
  'replies with prose': (response) => sendCompletion(response, { content: 'Sure, I added it!' }),
  'is loading': (response) =>
    void response.status(503).json({ error: { message: 'Loading model' } }),
  'never replies': () => undefined,
  'stalls in mid-reply': (response) => void response.type('json').write('{'),
} satisfies Record<string, (response: Response, request: string) => void>;

type ScriptName = keyof typeof SCRIPTS;

/** Speaks the chat completions protocol from a script. It holds no model. */
export async function startLanguageModelServer() {
  /** The name of a script, or the JSON to reply with. */
  let script: ScriptName | object = 'cannot help';
  const requests: CompletionRequest[] = [];

  const app = express().post('/v1/chat/completions', json(), (request, response) => {
    const body = request.body as CompletionRequest;
    requests.push(body);
    const prompt = JSON.parse(body.messages.at(-1)?.content ?? '') as { request: string };
    if (typeof script === 'string') SCRIPTS[script](response, prompt.request);
    else sendReply(response, script);
  });
  const server = await listenOnLoopback(app);

  const setScript = (value: ScriptName | object) => void (script = value);
  const standIn: StandIn = {
    serverOptions: { settings: { MODEL_URL: `${server.url}/v1` } },
    controls: [
      {
        label: 'Language model',
        options: Object.keys(SCRIPTS),
        getValue: () => (typeof script === 'string' ? script : ''),
        setValue: (value) => setScript(value as ScriptName),
      },
    ],
    close: () => server.close(),
  };
  return { ...standIn, requests, setScript };
}
