import express, { static as serveStatic } from 'express';
import { resolveProjectPath } from '../paths';
import { listenOnLoopback, type LoopbackServer } from './listen';

/** Serves the phone build that `dev/build.ts` made. */
export function servePhoneBuild(): Promise<LoopbackServer> {
  return listenOnLoopback(express().use(serveStatic(resolveProjectPath('dev/phone/dist'))));
}
