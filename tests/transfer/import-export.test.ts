import { truncateSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { IMPORT_LIMITS, type ImportEvent } from '@fob/protocol';
import readWorkbook from 'read-excel-file/node';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { ApiClient } from '../support/api-client';
import { runCli, startServer, type TestServer } from '../support/server';

let server: TestServer;
let office: ApiClient;
let companyId: string;

beforeAll(async () => {
  server = await startServer({ data: 'empty' });
  const company = await server.createCompany();
  companyId = company.companyId;
  office = await server.apiAs(company.admin);
});
afterAll(() => server.close());

const cli = (...args: string[]) => runCli([...args, '--company', companyId], server.env);

function fileWith(text: string): string {
  const path = join(server.env.DATA_DIR!, 'input.csv');
  writeFileSync(path, text);
  return path;
}

describe('the command line', () => {
  it('refuses by row and column, previews, skips, and exports while the server runs', async () => {
    const file = fileWith('Ref,Title,Cost,Tax\n007,چائے,100,17\n008,Soap,free,0\n');
    const args = [
      'import',
      'products',
      file,
      '--map',
      'Ref=sku',
      '--map',
      'Title=name',
      '--map',
      'Cost=price',
    ];
    const refused = await cli(...args);
    expect(refused).toMatchObject({ code: 1, stdout: '' });
    expect(refused.stderr).toContain('row 3, column "Cost": "free" is not a number.');
    expect((await cli(...args, '--dry-run')).code).toBe(1);
    expect((await cli(...args, '--dry-run', '--skip-invalid')).stdout).toContain('add چائے');
    expect(await office.list('/products')).toEqual([]);

    expect(await cli(...args, '--skip-invalid')).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('1 added'),
    });
    const exported = await cli('export', 'products', '--format', 'json');
    expect(JSON.parse(exported.stdout)).toMatchObject([
      { sku: '007', name: 'چائے', price: 100, tax: 17 },
    ]);
    expect(await office.list('/products')).toMatchObject([{ sku: '007', basePrice: 100 }]);
  });

  it('says what is wrong with its arguments', async () => {
    const file = fileWith('sku,name\n');
    const complaint = async (...args: string[]) => (await cli(...args)).stderr;
    expect(await complaint('import', 'products', file)).toContain("--map 'Their column=price'");
    expect(await complaint('import', 'products', file, '--map', 'sku=colour')).toContain(
      'not a field of products',
    );
    expect(await complaint('import', 'products', `${file}.gone`)).toContain('cannot be read');
    expect(await complaint('export', 'journal', '--from', 'March')).toContain(
      '--from and --to take a day',
    );
    await expect(server.cli('export', 'orders', '--company', 'nobody')).rejects.toThrow(
      'no company with the id',
    );
    truncateSync(file, 2 ** 32);
    expect(await complaint('import', 'products', file)).toContain('larger than 32 MB');
  });
});

describe('over HTTP', () => {
  const send = (path: string, body?: string) =>
    fetch(server.url + path, {
      method: body === undefined ? 'GET' : 'POST',
      headers: {
        authorization: `Bearer ${office.token}`,
        'content-type': 'application/octet-stream',
      },
      body,
    });

  it('reports progress and then the result, and exports what a filter leaves', async () => {
    const reply = await send(
      '/api/imports/customers?fields=name,,area',
      'Who,Extra,Where\n=Karim,x,Ichhra\nNoor,y,Anarkali',
    );
    const events = (await reply.text())
      .trim()
      .split('\n')
      .map((line): ImportEvent => JSON.parse(line));
    expect(events.flatMap((event) => ('progress' in event ? event.progress.stage : []))).toEqual([
      'reading',
      'checking',
      'saving',
    ]);
    expect(events.at(-1)).toMatchObject({ report: { outcome: 'imported', rows: { added: 2 } } });

    const exported = await send(
      `/api/exports/customers?format=xlsx&filter=${encodeURIComponent('{"q":"ichhra"}')}`,
    );
    expect(exported.headers.get('content-disposition')).toBe(
      'attachment; filename="customers.xlsx"',
    );
    const [sheet] = await readWorkbook(Buffer.from(await exported.arrayBuffer()));
    expect(sheet?.data.map((row) => row[1])).toEqual(['name', '=Karim']);
  });

  it('serves templates, and refuses unknown fields, filters and a body past the limit', async () => {
    expect(await (await send('/api/imports/stock/template')).text()).toBe('sku,quantity\r\n');
    expect((await send('/api/imports/stock?fields=colour', 'a')).status).toBe(400);
    expect(
      (await send(`/api/exports/orders?filter=${encodeURIComponent('{"colour":"red"}')}`)).status,
    ).toBe(400);
    const status = await new Promise((resolve, reject) => {
      const headers = {
        authorization: `Bearer ${office.token}`,
        'content-type': 'application/octet-stream',
        'content-length': IMPORT_LIMITS.fileBytes + 1,
      };
      const upload = request(
        `${server.url}/api/imports/stock`,
        { method: 'POST', headers },
        (response) => resolve(response.resume().statusCode),
      );
      upload.on('error', reject).write('sku');
    });
    expect(status).toBe(413);
  });
});
