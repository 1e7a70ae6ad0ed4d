export const GOOGLE_CLIENT_ID = 'roadseal-development';

/** Gets a fresh ID token for `email` from the local OpenID issuer that stands in for Google. */
export async function fetchGoogleIdToken(issuerUrl: string, email: string): Promise<string> {
  const response = await fetch(`${issuerUrl}/token`, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'password',
      client_id: GOOGLE_CLIENT_ID,
      username: email,
    }),
  });
  if (!response.ok) throw new Error(`POST ${issuerUrl}/token: status ${response.status}`);
  const body = (await response.json()) as { id_token: string };
  return body.id_token;
}
