import { PASSWORD, signUp } from '../apps/api/test/support/client';
import {
  button,
  expectAccessible,
  field,
  OFFLINE_BANNER,
  openSampleTeam,
  signIn,
  tap,
  text,
} from './support/app';
import { expect, test } from './support/fixtures';
import { apiAs, joinWithCode } from './support/staff';

const A_PLAYER = /Novak/;

async function sharedInvite(page, server, sample): Promise<string> {
  await page.addInitScript(() => {
    navigator.share = async (shared) => void Object.assign(window, { shared });
  });
  await openSampleTeam(page, server.url, sample.coach, 'Staff');
  await tap(page, 'Invite staff');
  await tap(page, 'Create invite');
  await tap(page, 'Share invite');
  return (await page.waitForFunction('window.shared?.text')).jsonValue() as Promise<string>;
}

async function newLink(server, sample) {
  const input = { teamId: sample.teamId, role: 'viewer' };
  const invite = await apiAs(server, sample.coach).post('/invites', input);
  return { ...invite, link: `${server.url}/#invite=${invite.code}` };
}

async function signInAsNewcomer(page, server) {
  const { email } = await signUp(server.url);
  await page.goto(server.url);
  await signIn(page, { email, password: PASSWORD });
  await button(page, 'Create your first team').waitFor();
}

test('a newcomer gets from nothing but the invite’s text to the team’s roster', async ({
  page,
  server,
  sample,
  newDevice,
}) => {
  const message = await sharedInvite(page, server, sample);
  const [link] = /https?:\S+/.exec(message)!;
  const [code] = /\b[A-Z0-9]{8}\b/.exec(message.replace(link, ''))!;
  const heard: string[] = [];
  server.app.server.on('request', ({ url, headers }) => heard.push(`${url} ${headers.referer}`));

  const preview = await newDevice();
  await preview.goto(link);
  await text(preview, /^You’re invited to a team/).waitFor();

  const newcomer = await newDevice();
  await newcomer.goto(link);
  await field(newcomer, 'Your name').fill('Jo Park');
  await field(newcomer, 'Email').fill('jo@example.com');
  await expectAccessible(newcomer);
  await tap(newcomer, 'Use an email code');
  await tap(newcomer, 'Send code');
  await field(newcomer, 'Code').waitFor();
  await newcomer.reload();
  await field(newcomer, 'Code').fill(server.codes.get('jo@example.com')!);
  await tap(newcomer, 'Continue');

  await expect(button(newcomer, A_PLAYER).first()).toBeVisible();
  await expect(text(page, 'Jo Park')).toBeVisible();
  expect([...heard, newcomer.url()].join()).not.toContain(code);

  await newcomer.goto('about:blank');
  await newcomer.goto(link);
  await expect(button(newcomer, A_PLAYER).first()).toBeVisible();
});

test('a link leads a coach who has an account through signing in', async ({
  page,
  server,
  sample,
}) => {
  const { email } = await signUp(server.url);
  await page.goto((await newLink(server, sample)).link);
  await tap(page, 'I already have an account');
  await signIn(page, { email, password: PASSWORD });
  await expect(button(page, A_PLAYER).first()).toBeVisible();
});

test('in the running app, a revoked link says so, and one opened offline waits', async ({
  page,
  server,
  sample,
}) => {
  const [revoked, open] = [await newLink(server, sample), await newLink(server, sample)];
  await apiAs(server, sample.coach).delete(`/invites/${revoked.id}`);
  await signInAsNewcomer(page, server);
  await page.goto(revoked.link);
  await expect(text(page, 'This invite is no longer valid')).toBeVisible();

  await page.context().setOffline(true);
  await text(page, OFFLINE_BANNER).waitFor();
  await page.goto(open.link);
  await expect(text(page, /^You’ll join the team/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, A_PLAYER).first()).toBeVisible();
});

test('the whole message can be pasted into Join', async ({ page, server, sample, newDevice }) => {
  const message = await sharedInvite(page, server, sample);
  const other = await newDevice();
  await signInAsNewcomer(other, server);
  await joinWithCode(other, message);
  await expect(button(other, /^Wolves U14/)).toBeVisible();
});
