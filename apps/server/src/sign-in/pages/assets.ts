import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Api } from '../../http/api';
import { EMBLEM, FONT_FILES, FRIEZE, SCRIPT, STYLE } from './look';

export function assetRoutes(app: Api): void {
  function serve(name: string, type: string, read: () => string | Promise<Buffer>): void {
    app.get(
      `/assets/${name}`,
      { config: { access: 'public', quiet: true }, schema: { hide: true } },
      async (_request, reply) => {
        const content = await read();
        return reply.type(type).header('cache-control', 'public, max-age=86400').send(content);
      },
    );
  }
  serve('hosted.css', 'text/css; charset=utf-8', () => STYLE);
  serve('hosted.js', 'text/javascript; charset=utf-8', () => SCRIPT);
  serve('frieze.svg', 'image/svg+xml', () => FRIEZE);
  serve('emblem.svg', 'image/svg+xml', () => EMBLEM);
  for (const [name, path] of Object.entries(FONT_FILES)) {
    serve(name, 'font/woff2', () => readFile(createRequire(import.meta.url).resolve(path)));
  }
}
