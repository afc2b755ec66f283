import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_SOCKET_PATH,
  socketCredentialSchema,
  type LiveMessage,
} from '@alcove/shared/contract/live';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import { findCaller, type HouseholdCaller } from '../auth/callers';
import {
  markDeviceOffline,
  markDeviceOnline,
  refreshPresence,
  type DeviceConnection,
} from '../devices/presence';
import type { Services } from '../services';
import type { LiveEnvelope } from './publish';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_MESSAGE_BYTES = 1024;

interface Connection {
  id: string;
  socket: WebSocket;
  caller: HouseholdCaller;
  isAwaitingPong: boolean;
}

function sendMessage(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}

/** Resolves to undefined when the first message is late or is not a credential. */
function receiveToken(socket: WebSocket): Promise<string | undefined> {
  return once(socket, 'message', { signal: AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS) })
    .then(([data]) => socketCredentialSchema.parse(JSON.parse(String(data))).token)
    .catch(() => undefined);
}

function toDeviceConnection({ id: connectionId, caller }: Connection): DeviceConnection {
  return { id: caller.id, householdId: caller.householdId, connectionId };
}

/** Holds this process's authenticated sockets and relays live notifications to them. */
export class SocketServer {
  private readonly webSocketServer: WebSocketServer;
  private readonly connectionsByHousehold = new Map<string, Set<Connection>>();
  private readonly activeTasks = new Set<Promise<void>>();
  private readonly heartbeatTimer: NodeJS.Timeout;

  constructor(
    server: Server,
    private readonly services: Services,
  ) {
    const options = { server, path: LIVE_SOCKET_PATH, maxPayload: MAX_MESSAGE_BYTES };
    this.webSocketServer = new WebSocketServer(options);
    this.webSocketServer.on('connection', (socket) => {
      socket.on('error', (error) => services.logger.debug({ error }, 'socket error'));
      this.trackTask(this.serveSocket(socket).finally(() => socket.terminate()));
    });
    services.liveBus.on('envelope', (envelope) => this.deliverEnvelope(envelope));
    // Reconnecting makes clients authenticate and pull, which covers any missed notification.
    services.liveBus.on('connected', () => this.terminateSockets());
    this.heartbeatTimer = setInterval(() => this.sendHeartbeats(), HEARTBEAT_INTERVAL_MS);
  }

  async close(): Promise<void> {
    clearInterval(this.heartbeatTimer);
    this.webSocketServer.close();
    this.terminateSockets();
    await Promise.all(this.activeTasks);
  }

  /** Runs for the lifetime of `socket`. */
  private async serveSocket(socket: WebSocket): Promise<void> {
    const closed = new Promise<undefined>((resolve) =>
      socket.once('close', () => resolve(undefined)),
    );
    const token = await Promise.race([receiveToken(socket), closed]);
    if (!token) return;
    const caller = await this.findHouseholdCaller(token);
    if (!caller) return;

    const connection = { id: randomUUID(), socket, caller, isAwaitingPong: false };
    const isDevice = caller.role === 'device';
    const connections = this.connectionsByHousehold.get(caller.householdId) ?? new Set();
    this.connectionsByHousehold.set(caller.householdId, connections.add(connection));
    socket.on('pong', () => (connection.isAwaitingPong = false));
    try {
      // A revocation that arrived during the first lookup found no connection to close.
      if ((await this.findHouseholdCaller(token))?.householdId !== caller.householdId) return;
      if (isDevice) await markDeviceOnline(this.services, toDeviceConnection(connection));
      sendMessage(socket, { type: 'ready', sentAtMs: this.services.clock.now() });
      await closed;
    } finally {
      connections.delete(connection);
      if (connections.size === 0) this.connectionsByHousehold.delete(caller.householdId);
    }
    if (isDevice) await markDeviceOffline(this.services, toDeviceConnection(connection));
  }

  private async findHouseholdCaller(token: string): Promise<HouseholdCaller | undefined> {
    const caller = await findCaller(this.services, token);
    return caller && 'tier' in caller ? caller : undefined;
  }

  private deliverEnvelope({ householdId, recipientId, message }: LiveEnvelope): void {
    for (const { socket, caller } of this.connectionsByHousehold.get(householdId) ?? []) {
      if (recipientId && ![caller.id, caller.credentialId].includes(recipientId)) continue;
      if (message) sendMessage(socket, message);
      else socket.terminate();
    }
  }

  private sendHeartbeats(): void {
    const responsiveDevices: DeviceConnection[] = [];
    for (const connection of [...this.connectionsByHousehold.values()].flatMap((set) => [...set])) {
      if (connection.isAwaitingPong) {
        connection.socket.terminate();
        continue;
      }
      connection.isAwaitingPong = true;
      connection.socket.ping();
      // Browsers hide ping frames from scripts, so clients also need a message.
      sendMessage(connection.socket, { type: 'heartbeat', sentAtMs: this.services.clock.now() });
      if (connection.caller.role === 'device')
        responsiveDevices.push(toDeviceConnection(connection));
    }
    this.trackTask(refreshPresence(this.services, responsiveDevices));
  }

  private terminateSockets(): void {
    this.webSocketServer.clients.forEach((socket) => socket.terminate());
  }

  private trackTask(task: Promise<void>): void {
    const trackedTask = task
      .catch((error: unknown) => this.services.logger.warn({ error }, 'socket task failed'))
      .finally(() => this.activeTasks.delete(trackedTask));
    this.activeTasks.add(trackedTask);
  }
}
