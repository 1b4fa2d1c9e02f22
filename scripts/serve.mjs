import { appDist, serve } from './staticServer.mjs';

const { url } = await serve(appDist, Number(process.env.PORT ?? 8081));
console.log(`Open ${url}`);
