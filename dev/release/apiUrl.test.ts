import { expect, it } from 'vitest';
import apiUrl from '../../frontend/apiUrl.cjs';

it('builds an https origin into a release, without its last slash', () => {
  expect(apiUrl({ isRelease: true, setting: 'https://pado.example/' })).toBe(
    'https://pado.example',
  );
});

it.each(['', 'http://pado.example', 'pado.example', 'https://pado.example/api/v1'])(
  'refuses to release with "%s"',
  (setting) => {
    expect(() => apiUrl({ isRelease: true, setting })).toThrow(`PADO_API_URL is "${setting}"`);
  },
);

it('lets a debug build call the dev server', () => {
  expect(apiUrl({ isRelease: false, setting: '' })).toBe('http://localhost:5173');
  expect(apiUrl({ isRelease: false, setting: 'http://localhost:80' })).toBe('http://localhost');
});
