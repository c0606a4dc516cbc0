import {copyFileSync} from 'node:fs';
import {DEFAULT_ENGINE_FILE} from '../../server/settings';
import {type Instance, Site} from '../server/support/site';
import {test as base} from './support';

export {expect} from './support';

export interface Backend {
  site: Site;
  /** Replace it after killing it, and the app's requests go to the new one. */
  server: Instance;
  /** Each request but those for the app's own files, such as "GET /api/engine". */
  requests: string[];
  /** The engine is a megabyte of noise until this is called. */
  serveRealEngine(): void;
}

/** The real server, on a database of its own. Launch the app with `backend: 'real'`. */
export const test = base.extend<{backend: Backend}>({
  backend: async ({context, baseURL}, provide, testInfo) => {
    testInfo.slow();
    const site = await Site.create();
    try {
      const backend: Backend = {
        site,
        server: await site.start(),
        requests: [],
        serveRealEngine: () =>
          copyFileSync(DEFAULT_ENGINE_FILE, site.engineFile),
      };
      const {origin} = new URL(baseURL!);
      context.on('request', request => {
        const line = `${request.method()} ${request.url().replace(origin, '')}`;
        if (!/^GET (blob:|\/(?!api\/))/.test(line)) {
          backend.requests.push(line);
        }
      });
      await context.route(`${origin}/api/**`, route =>
        route.continue({
          url: route
            .request()
            .url()
            .replace(`${origin}/api`, backend.server.address),
        }),
      );
      await provide(backend);
    } finally {
      await site.destroy();
    }
  },
});
