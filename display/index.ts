import { renderWall } from './src/renderWall';

await renderWall({ apiUrl: location.origin, storageName: 'alcove-wall' });
