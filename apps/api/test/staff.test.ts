import { LIMITS, SOCKET_CLOSE } from '@hlm/shared';
import { DAY_MS } from '../src/time';
import { follow } from './support/socket';
import { newTeam, newTeamInput, refusal, statusesOf } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
let team, owner;
beforeEach(async () => {
  owner = await server.signUp();
  team = await newTeam(owner);
});

const redeem = (coach, code) => coach.send('POST', '/invites/redeem', { code });
const INVALID = refusal(410, 'This invite is no longer valid');
const statusOf = async ({ id }) => (await owner.get(`/invites/${id}`)).status;
const roles = async () => (await team.snapshot()).memberships.map(({ role }) => role);

describe('invites', () => {
  test('a code has no look-alikes, is read however it is typed, and works once', async () => {
    const invite = await team.invite('editor');
    expect(invite.code).toMatch(/^[^0O1IL2Z5S8BUV]{8}$/);
    const assistant = await server.signUp();
    const typed = ` ${invite.code.slice(0, 4)}-${invite.code.slice(4)} `.toLowerCase();
    expect((await redeem(assistant, typed)).status).toBe(200);
    expect(await assistant.get('/teams')).toMatchObject([{ id: team.id, role: 'editor' }]);
    expect(await redeem(await server.signUp(), invite.code)).toMatchObject(INVALID);
    expect(await statusOf(invite)).toBe('used');
    expect((await owner.send('DELETE', `/invites/${invite.id}`)).status).toBe(409);
  });

  test('of several people who redeem at once, one joins', async () => {
    const { code } = await team.invite();
    const coaches = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
    const answers = await Promise.all(coaches.map((coach) => redeem(coach, code)));
    expect(statusesOf(answers)).toEqual([200, 410, 410, 410]);
    expect(await roles()).toEqual(['owner', 'editor']);
  });

  test('a code lasts 7 days', async () => {
    const [early, late] = [await team.invite(), await team.invite()];
    server.wait(7 * DAY_MS - 60_000);
    expect((await redeem(await server.signUp(), early.code)).status).toBe(200);
    server.wait(60_000);
    expect(await redeem(await server.signUp(), late.code)).toMatchObject(INVALID);
    expect(await statusOf(late)).toBe('expired');
  });

  test('a revoked code is invalid, and so is a deleted team’s', async () => {
    const [revoked, orphaned] = [await team.invite(), await team.invite()];
    expect(await owner.delete(`/invites/${revoked.id}`)).toEqual({ ...revoked, status: 'revoked' });
    expect(await redeem(await server.signUp(), revoked.code)).toMatchObject(INVALID);
    await owner.delete(`/teams/${team.id}`);
    expect(await redeem(await server.signUp(), orphaned.code)).toMatchObject(INVALID);
  });

  test.each(
    [
      (code) => `${code}.`,
      (code) => `“${code.toLowerCase()}”`,
      (code) => `https://hockey.example.org/#invite=${code}`,
      (code) =>
        `Join HAWTHRNE in Hockey Lineup Manager: https://hockey.example.org/#invite=${code}Already have the app?`,
      (code) =>
        `Join HAWTHRNE in Hockey Lineup Manager. Sign in, tap “Join with a code” and enter ${code}. It works once, until Sun, Jan 17, 9:15 AM. See you there, teammate`,
      (code) => `the code is ${code.toLowerCase()}, thanks`,
    ].map((paste) => [paste('CODE'), paste] as const),
  )('the code is found in %s', async (_text, paste) => {
    const { code } = await team.invite();
    expect((await redeem(await server.signUp(), paste(code))).status).toBe(200);
  });

  test('a member who enters a code neither uses it up nor changes role', async () => {
    const viewer = await team.addStaff('viewer');
    const invite = await team.invite('editor');
    expect(await redeem(viewer, invite.code)).toMatchObject(refusal(409, /already on this team/));
    expect(await statusOf(invite)).toBe('open');
    expect(await roles()).toEqual(['owner', 'viewer']);
  });

  test('codes are never pushed or in the snapshot, and make no revision', async () => {
    const { next } = await follow(owner, team.id);
    const { code } = await team.invite();
    await redeem(await server.signUp(), code);
    const push = await next();
    expect(push.revision).toBe(2);
    expect(JSON.stringify([push, await team.snapshot()])).not.toContain(code);
  });

  test('a team has a limit of open invites', async () => {
    for (let count = 0; count < LIMITS.openInvitesPerTeam; count++) await team.invite();
    await expect(team.invite()).rejects.toThrow('The limit is 100 open invites');
  });
});

describe('members', () => {
  const setRole = (by, membershipId, role) =>
    by.send('PATCH', `/memberships/${membershipId}`, { role });

  test('a change of role takes effect at once, and is pushed', async () => {
    const member = await team.addStaff('editor');
    const { next } = await follow(member, team.id);
    await setRole(owner, member.membershipId, 'viewer');
    expect((await next()).changed.memberships).toMatchObject([{ role: 'viewer' }]);
    expect(await member.send('PATCH', `/teams/${team.id}`, { name: 'Mine' })).toMatchObject(
      refusal(403, /view-only/),
    );
  });

  test('a removed member’s socket closes, and hears nothing later', async () => {
    const member = await team.addStaff();
    const { closed, pushes } = await follow(member, team.id);
    const removal = await owner.delete(`/memberships/${member.membershipId}`);
    await team.addPlayer(1);
    expect(await closed).toBe(SOCKET_CLOSE.notMember);
    expect(pushes.slice(1)).toEqual([removal]);
  });

  test('a viewer can leave, and the owner can neither leave nor step down', async () => {
    const viewer = await team.addStaff('viewer');
    await viewer.delete(`/memberships/${viewer.membershipId}`);
    const transferFirst = refusal(409, /Transfer ownership/);
    expect(await owner.send('DELETE', `/memberships/${team.id}`)).toMatchObject(transferFirst);
    expect(await setRole(owner, team.id, 'editor')).toMatchObject(transferFirst);
    expect(await roles()).toEqual(['owner']);
  });

  test('two transfers at once leave exactly one owner', async () => {
    const heirs = [await team.addStaff(), await team.addStaff('viewer')];
    const answers = await Promise.all(
      heirs.map((heir) => setRole(owner, heir.membershipId, 'owner')),
    );
    expect(statusesOf(answers)).toEqual([200, 403]);
    const { team: record, memberships } = await team.snapshot();
    expect(memberships.filter(({ role }) => role === 'owner')).toMatchObject([
      { userId: record.ownerId },
    ]);
    expect(memberships[0]).toMatchObject({ userId: owner.id, role: 'editor' });
  });

  test('a transfer racing the heir’s account deletion never leaves a team ownerless', async () => {
    const heir = await team.addStaff();
    const [transfer] = await Promise.all([
      setRole(owner, heir.membershipId, 'owner'),
      heir.delete('/account'),
    ]);
    const left = transfer.status === 200 ? [] : [{ role: 'owner' }];
    expect(await owner.get('/teams')).toMatchObject(left);
  });

  test('a former owner who is removed can’t return with a code they made', async () => {
    const heir = await team.addStaff();
    const { code } = await team.invite();
    await setRole(owner, heir.membershipId, 'owner');
    await heir.delete(`/memberships/${team.id}`);
    expect(await redeem(owner, code)).toMatchObject(INVALID);
  });

  test('a team outlives its founder’s account once it is transferred', async () => {
    const heir = await team.addStaff();
    await setRole(owner, heir.membershipId, 'owner');
    await owner.delete('/account');
    expect(await heir.get('/teams')).toMatchObject([{ id: team.id, role: 'owner' }]);
  });

  test('an account has a limit of teams, whether made or joined', async () => {
    const collector = await server.signUp();
    const create = () => collector.send('POST', '/teams', newTeamInput());
    const answers = await Promise.all(Array.from({ length: LIMITS.teamsPerUser + 1 }, create));
    expect(statusesOf(answers).slice(-2)).toEqual([201, 422]);
    expect(await redeem(collector, (await team.invite()).code)).toMatchObject(
      refusal(422, /limit/),
    );
  });
});
