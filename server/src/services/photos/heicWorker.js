// JavaScript, because Node 20 starts a worker thread without the TypeScript loader.
import decode from 'heic-decode';
import { parentPort, workerData } from 'node:worker_threads';

const [image] = await decode.all({ buffer: workerData.file });
const { width, height } = image;
const pixels = width * height <= workerData.maxPixels ? (await image.decode()).data : undefined;
parentPort.postMessage({ width, height, pixels }, pixels ? [pixels.buffer] : []);
