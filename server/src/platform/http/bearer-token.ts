/** Returns the token of an `Authorization` header, or an empty string if there is no header. */
export function parseBearerToken(authorization = ''): string {
  return authorization.replace(/^Bearer /i, '');
}
