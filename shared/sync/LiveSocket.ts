import type { ApiClient } from '../api/client';
import { HEARTBEAT_INTERVAL_MS, LIVE_SOCKET_PATH, type LiveMessage } from '../contract/live';
import { getBackoffDelayMs } from './backoff';

const SILENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS * 2.5;

interface LiveSocketOptions {
  api: ApiClient;
  createWebSocket: (url: string) => WebSocket;
  onMessage: (message: LiveMessage) => void;
  onDisconnect: () => void;
}

/** An authenticated WebSocket that reconnects when it closes or stops receiving heartbeats. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  private failureCount = 0;
  /** The silence timeout while connected, and the reconnect delay while not. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: LiveSocketOptions) {}

  open(): void {
    if (this.socket) return;
    const { api, createWebSocket, onMessage } = this.options;
    const socket = createWebSocket(api.baseUrl.replace(/^http/, 'ws') + LIVE_SOCKET_PATH);
    socket.onopen = () => socket.send(JSON.stringify({ token: api.token }));
    socket.onmessage = (event) => {
      this.failureCount = 0;
      this.resetTimer(() => this.reconnect(), SILENCE_TIMEOUT_MS);
      onMessage(JSON.parse(event.data as string) as LiveMessage);
    };
    // A close event follows every error event.
    socket.onerror = () => undefined;
    socket.onclose = () => this.reconnect();
    this.socket = socket;
    this.resetTimer(() => this.reconnect(), SILENCE_TIMEOUT_MS);
  }

  close(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onclose = null;
    this.socket.onmessage = null;
    this.socket.close();
    this.socket = null;
  }

  private reconnect(): void {
    this.close();
    this.failureCount += 1;
    this.resetTimer(() => this.open(), getBackoffDelayMs(this.failureCount));
    this.options.onDisconnect();
  }

  private resetTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
