import { OAuth2Server, type MutableToken } from 'oauth2-mock-server';

export interface OpenIdIssuer {
  url: string;
  stop(): Promise<void>;
}

/** Starts an issuer on loopback that signs a Google-shaped ID token for any email address. */
export async function startOpenIdIssuer(port = 0): Promise<OpenIdIssuer> {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  server.service.on(
    'beforeTokenSigning',
    (token: MutableToken, request: { body: { username?: string } }) => {
      const email = request.body.username;
      Object.assign(token.payload, { sub: `google-${email}`, email, email_verified: true });
    },
  );
  await server.start(port, '127.0.0.1');
  const url = `http://127.0.0.1:${server.address().port}`;
  server.issuer.url = url;
  return { url, stop: () => server.stop() };
}
