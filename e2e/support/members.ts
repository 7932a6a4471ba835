import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {apiUrl, inboxUrl, projectDirectory, runServerCommand} from './stack';

export const getDemoImagePath = (name: string) =>
  path.join(projectDirectory, 'server/dev/seed/demo_media', `${name}.jpg`);

export const createEmail = () => `${randomUUID()}@example.com`;

/** Returns the response's JSON and throws on an error status. */
const callApi = async (
  method: string,
  route: string,
  body?: object,
  accessToken?: string,
) => {
  const isForm = body instanceof FormData;
  const response = await fetch(apiUrl + route, {
    method,
    body: isForm ? body : JSON.stringify(body),
    headers: {
      // runServerCommand blocks for longer than the server keeps a connection.
      Connection: 'close',
      Authorization: `Bearer ${accessToken}`,
      ...(isForm ? {} : {'Content-Type': 'application/json'}),
    },
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
};

export const readLatestCode = async (email: string): Promise<string> => {
  const messages = await (await fetch(`${inboxUrl}/messages`)).json();
  return messages.find(message => message.to === email).text.match(/\d{6}/)[0];
};

const connectAccount = async tokens => {
  const request = (method: string, route: string, body?: object) =>
    callApi(method, route, body, tokens.accessToken);
  const uploadImage = async (name = 'party-1'): Promise<string> => {
    const form = new FormData();
    form.append(
      'file',
      new Blob([readFileSync(getDemoImagePath(name))]),
      'photo.jpg',
    );
    return (await request('POST', '/media', form)).mediaKey;
  };
  const {id, email} = await request('GET', '/me');
  return {id, email, tokens, request, uploadImage};
};

export type Member = Awaited<ReturnType<typeof connectAccount>>;

/** Signs up through the API. The age check is still pending. */
export const createAccount = async (email = createEmail()) => {
  await callApi('POST', '/auth/code', {email});
  const code = await readLatestCode(email);
  return connectAccount(await callApi('POST', '/auth/verify', {email, code}));
};

export const finishAgeCheck = async (account: Member) => {
  await account.request('POST', '/age-check');
  for (let pollCount = 0; pollCount < 3; pollCount++) {
    await account.request('GET', '/age-check');
  }
};

/** Creates a member in Berlin with the open preset. `profile` overrides setup fields. */
export const createMember = async (displayName: string, profile = {}) => {
  const account = await createAccount();
  await finishAgeCheck(account);
  await account.request('POST', '/me/profile', {
    displayName,
    birthday: '1990-06-15',
    city: 'Berlin',
    homeLat: 52.52,
    homeLng: 13.405,
    privacyPreset: 'open',
    rulesAccepted: true,
    sensitiveDataConsent: true,
    ...profile,
  });
  return account;
};

export const createModerator = async (displayName: string) => {
  const member = await createMember(displayName);
  runServerCommand('clasp', 'moderator', member.email);
  return member;
};

export const createFriendship = async (first: Member, second: Member) => {
  await first.request('PUT', `/users/${second.id}/friendship`);
  await second.request('PUT', `/users/${first.id}/friendship`);
};

/** Signs in as a seeded member without using up the address's code limit. */
export const connectSeededMember = (email: string) =>
  connectAccount(
    JSON.parse(runServerCommand('python', '-m', 'dev.tokens', email)),
  );
