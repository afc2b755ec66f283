import { ApiError } from '@alcove/shared/contract/errors';
import { execa } from 'execa';
import { createStorageFullError } from '../media/mediaStore';

/** Self-contained video containers. Playlist formats, which name other files, are left out. */
const CONTAINER_FORMATS = 'mov,matroska,avi,mpegts,mpeg,asf';
const MAX_OUTPUT_CHARACTERS = 4_000_000;

export interface ToolResult {
  failed: boolean;
  stdout: string;
  stderr: string;
}

export function createVideoError(code: string, message: string): ApiError {
  return new ApiError(422, code, message);
}

/** Opens `path` with no access to the network or to other files. */
export function buildInputArguments(path: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', CONTAINER_FORMATS, '-i', path];
}

/** Throws for failures of the server. A failure that the input caused is returned as `failed`. */
export async function runTool(
  tool: 'ffmpeg' | 'ffprobe',
  toolArguments: string[],
  signal: AbortSignal,
): Promise<ToolResult> {
  const result = await execa(tool, ['-v', 'error', ...toolArguments], {
    stdin: 'ignore',
    reject: false,
    cancelSignal: signal,
    killSignal: 'SIGKILL',
    maxBuffer: MAX_OUTPUT_CHARACTERS,
    // The process parses untrusted input, so it does not inherit the server's secrets.
    extendEnv: false,
    env: { PATH: process.env.PATH },
  });
  signal.throwIfAborted();
  if (result.code === 'ENOENT') {
    throw new ApiError(503, 'video_tools_missing', `${tool} is not on PATH`);
  }
  if (result.stderr.includes('No space left on device')) throw createStorageFullError();
  return result;
}
