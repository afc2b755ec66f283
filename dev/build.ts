import { buildBrowserApps } from './buildBrowserApps';

await buildBrowserApps();
