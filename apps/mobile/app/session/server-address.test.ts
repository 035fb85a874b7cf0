import { parseServerAddress } from './server-address';

it.each([
  ['orders.example.com', 'https://orders.example.com'],
  ['  Orders.Example.com/ ', 'https://orders.example.com'],
  ['https://orders.example.com:8443/app/', 'https://orders.example.com:8443'],
  ['HTTPS://orders.example.com:443/office/#/start', 'https://orders.example.com'],
  ['\u200f\u2066orders.example.com\u2069', 'https://orders.example.com'],
  ['localhost:4100', 'http://localhost:4100'],
  ['http://127.0.0.1:4100/app/', 'http://127.0.0.1:4100'],
])('reads %j as %s', (typed, server) => {
  expect(parseServerAddress(typed)).toEqual({ server });
});

it.each([
  [' ', 'missing'],
  ['my company', 'malformed'],
  ['bilal@example.com', 'malformed'],
  ['https://', 'malformed'],
  ['ftp://orders.example.com', 'malformed'],
  ['javascript:alert(1)', 'malformed'],
  ['http://orders.example.com', 'insecure'],
  ['http://localhost.example.com', 'insecure'],
])('refuses %j as %s', (typed, problem) => {
  expect(parseServerAddress(typed)).toEqual({ problem });
});
