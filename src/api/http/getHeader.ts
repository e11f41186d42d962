import type { HttpHeaders } from '../services';

/** Returns the value of every header named `name`, compared without regard to letter case. */
export function getHeaderValues(headers: HttpHeaders, name: string): string[] {
  const lowerCaseName = name.toLowerCase();
  return headers
    .filter(([headerName]) => headerName.toLowerCase() === lowerCaseName)
    .map(([, value]) => value);
}

/** Returns the value of the first header named `name`, or null if there is none. */
export function getHeader(headers: HttpHeaders, name: string): string | null {
  return getHeaderValues(headers, name)[0] ?? null;
}
