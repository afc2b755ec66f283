import { PLAYBACK_COMMAND_TTL_MS, type PlaybackCommand } from '@alcove/shared/contract/playback';
import type { SyncClient } from '@alcove/shared/sync/SyncClient';
import { playVideo, stopVideo } from '../frameControls';
import { useFrameStore } from '../frameStore';
import { ServerClock } from './ServerClock';

function runCommand(command: PlaybackCommand): void {
  if (command.action === 'play') return playVideo(command.videoId);
  const { requestedVideoId, requestedPlayback: playback } = useFrameStore.getState();
  if (requestedVideoId !== command.videoId) return;
  switch (command.action) {
    case 'pause':
      return playback?.pause();
    case 'resume':
      return playback?.play();
    case 'seek':
      return playback?.seek(command.positionSec);
    case 'mute':
      return playback?.setSound('muted');
    case 'unmute':
      return playback?.setSound('on');
    case 'stop':
      return stopVideo();
  }
}

/** Runs the phones' commands that arrive in time. Returns the unsubscribe function. */
export function subscribeToRemoteCommands(client: SyncClient): () => void {
  const serverClock = new ServerClock();

  async function handleCommand(command: PlaybackCommand, sentAtMs: number): Promise<void> {
    // A command can overtake the pull that brings its video.
    if (!client.copy.get('video', command.videoId)) await client.synchronize();
    if (serverClock.getAgeMs(sentAtMs) <= PLAYBACK_COMMAND_TTL_MS) runCommand(command);
  }

  return client.subscribeToMessages((message) => {
    if (message.type === 'ready' || message.type === 'heartbeat') {
      serverClock.addSample(message.sentAtMs);
    } else if (message.type === 'playbackCommand') {
      void handleCommand(message.command, message.sentAtMs);
    }
  });
}
