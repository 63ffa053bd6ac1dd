import {
  signInResponseSchema,
  type SignInResponse,
} from '../src/auth/schemas.js';

async function postJson(url: string, body: unknown): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} responded with status ${response.status}.`);
  }
  return response.json();
}

/** Signs in as `subject` on the development server at `baseUrl`. */
export async function signInWithTestLogin(
  baseUrl: string,
  subject: string,
): Promise<SignInResponse> {
  const identity = await postJson(`${baseUrl}/dev/identity`, {subject});
  return signInResponseSchema.parse(
    await postJson(`${baseUrl}/auth/apple`, identity),
  );
}
