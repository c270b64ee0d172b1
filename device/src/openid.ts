/** What an OpenID provider sent back, from the address that the server passed it on in. */
export function providersAnswerIn(url: string): string | undefined {
  return new URLSearchParams(url.split('#')[1]).get('openid') ?? undefined;
}
