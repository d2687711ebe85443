import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import express, { type Response } from 'express';
import { listenLocally } from '../listenLocally';
import { cannedReply, type ModelRequest } from './cannedReply';
import type { AiMode } from './modes';

const MAX_KEPT = 200;

export interface OpenAiStandIn {
  /** The official client's `baseURL`. */
  url: string;
  mode: AiMode;
  /** Every request's body, oldest first. */
  received: ModelRequest[];
  /** The next request gets this in place of the canned reply, as soon as it resolves. */
  replyNextWith: (reply: object | Promise<object>) => void;
  close: () => void;
}

function sendMessage(response: Response, content: object): void {
  const message = { type: 'message', role: 'assistant', status: 'completed', content: [content] };
  response.json({
    id: `resp_${randomUUID()}`,
    object: 'response',
    status: 'completed',
    output: [{ id: `msg_${randomUUID()}`, ...message }],
  });
}

const sendText = (response: Response, text: string): void =>
  sendMessage(response, { type: 'output_text', text, annotations: [] });

const sendError = (response: Response, status: number, code: string): void =>
  void response.status(status).json({ error: { message: code, type: code, param: null, code } });

const ANSWERS: Record<AiMode, (response: Response, reply: string) => void> = {
  working: sendText,
  // The headers arrive and the body never does, which a client's plain timeout misses.
  slow: (response) => response.type('json').flushHeaders(),
  failing: (response) => sendError(response, 500, 'server_error'),
  rateLimited: (response) =>
    sendError(response.set('Retry-After', '30'), 429, 'rate_limit_exceeded'),
  refusing: (response) => sendMessage(response, { type: 'refusal', refusal: "I can't help." }),
  badJson: (response, reply) => sendText(response, reply.slice(0, -2)),
};

/** A local server that speaks OpenAI's Responses protocol and keeps what it is sent. */
export async function startOpenAiStandIn(): Promise<OpenAiStandIn> {
  const scripted: (object | Promise<object>)[] = [];
  const app = express().post('/v1/responses', express.json(), async (request, response) => {
    const body = request.body as ModelRequest;
    standIn.received = [...standIn.received, body].slice(-MAX_KEPT);
    const reply = await (scripted.shift() ?? cannedReply(body));
    ANSWERS[standIn.mode](response, JSON.stringify(reply));
  });
  const http = createServer(app);

  const standIn: OpenAiStandIn = {
    url: `http://127.0.0.1:${await listenLocally(http)}/v1`,
    mode: 'working',
    received: [],
    replyNextWith: (reply) => void scripted.push(reply),
    close: () => http.close().closeAllConnections(),
  };
  return standIn;
}
