import { expect, test } from 'vitest';
import {
  formatServerUrl,
  isCleartextAddress,
  normalizeServerUrl,
} from '../../src/domain/serverAddress';

test.each([
  'sales.example.com',
  ' Sales.Example.com/ ',
  'sales.example.com.',
  'HTTPS://sales.example.com:443',
  'https://sales.example.com/app/customers?search=toko',
])('normalizeServerUrl maps %j to the canonical URL', (input) => {
  expect(normalizeServerUrl(input)).toBe('https://sales.example.com');
});

test.each(['localhost:3000', '192.168.1.20:3000', '10.0.0.5', '172.16.0.5', 'office.local'])(
  'the private host %s defaults to HTTP',
  (host) => {
    expect(normalizeServerUrl(host)).toBe(`http://${host}`);
  },
);

test.each(['172.32.0.5', 'localhost.example.com', '10.0.0.5.example.com'])(
  'the public host %s defaults to HTTPS',
  (host) => {
    expect(normalizeServerUrl(host)).toBe(`https://${host}`);
  },
);

test('normalizeServerUrl keeps a base path', () => {
  expect(normalizeServerUrl('example.com/sales/app/')).toBe('https://example.com/sales');
});

test.each(['', 'https://', 'ftp://example.com', 'dewi@example.com', 'example.com:port'])(
  'normalizeServerUrl returns null for %j',
  (input) => {
    expect(normalizeServerUrl(input)).toBeNull();
  },
);

test.each([
  ['https://sales.example.com', 'sales.example.com'],
  ['http://sales.example.com', 'http://sales.example.com'],
])('formatServerUrl displays %s as %s', (serverUrl, expected) => {
  expect(formatServerUrl(serverUrl)).toBe(expected);
});

test.each([
  ['192.168.1.20:3000', true],
  ['HTTP://sales.example.com', true],
  ['https://192.168.1.20', false],
  ['sales.example.com', false],
  ['', false],
])('isCleartextAddress(%j) returns %s', (input, expected) => {
  expect(isCleartextAddress(input)).toBe(expected);
});
