import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MAX_OPEN_LINKS } from '#src/core/care/links.js';
import { DAY_MS, shiftDay } from '#src/core/days.js';
import { dayValueId } from '#src/core/records/ids.js';
import { describeServer } from './backends.js';

const HOUR_MS = 3_600_000;
const LOW_DAY = { steps: 800, water: 200, daylight: 3 };
const refused = (call, code, status) => assert.rejects(call, { code, status });

describeServer('family care', ({ connect, signUp, moveClock }) => {
  const serverNow = () => Date.now() + moveClock(0);

  /** Moves the server's clock on to that hour in UTC, and returns its day. */
  function advanceTo(hour) {
    moveClock((hour * HOUR_MS - (serverNow() % DAY_MS) + DAY_MS) % DAY_MS);
    return new Date(serverNow()).toISOString().slice(0, 10);
  }

  const enter = ({ backend }, date, values) =>
    backend.putRecords(
      Object.entries(values).map(([metric, value]) => ({
        type: 'correction',
        id: dayValueId(metric, date),
        data: { date, metric, value },
        updatedAt: new Date(serverNow()).toISOString(),
      })),
    );

  async function invited(metrics = ['steps']) {
    const today = advanceTo(12);
    const [carer, member] = await Promise.all([signUp(), signUp()]);
    return { today, carer, member, ...(await carer.backend.createInvite({ metrics, alias: ' Mum ' })) };
  }

  async function linked(metrics) {
    const pair = await invited(metrics);
    await pair.member.backend.acceptInvite({ code: pair.code, metrics });
    return { ...pair, view: () => pair.carer.backend.careMember(pair.id) };
  }

  it('shows nothing before the member accepts, and then only what they chose, from that day', async () => {
    const { today, carer, member, id, code, expiresAt } = await invited(['sleep', 'steps', 'score']);
    await enter(member, shiftDay(today, -1), { steps: 1111 });
    await enter(member, today, { steps: 4321, water: 900, daylight: 20 });
    assert.deepEqual(await carer.backend.careMembers(), { members: [] });
    await refused(carer.backend.careMember(id), 'not_found', 404);
    assert.deepEqual(await member.backend.previewInvite(code), {
      carerEmail: carer.email,
      asked: ['score', 'steps', 'sleep'],
      expiresAt,
      replaces: false,
    });

    assert.deepEqual(await member.backend.acceptInvite({ code, metrics: ['steps'] }), { id });
    const view = await carer.backend.careMember(id);
    const { lastSyncAt, ...rest } = view;
    assert.ok(serverNow() - Date.parse(lastSyncAt) < HOUR_MS);
    assert.deepEqual(rest, {
      id,
      alias: 'Mum',
      email: member.email,
      shared: { steps: today },
      today,
      days: { [today]: { steps: 4321 } },
      alert: null,
      unscoredDays: [],
      stale: false,
    });
    assert.deepEqual(await carer.backend.careMembers(), { members: [view] });
    assert.deepEqual((await carer.backend.changesSince()).records, []);
    await refused(member.backend.careMember(id), 'not_found', 404);
  });

  it('says when an entry arrived, however long before it was made', async () => {
    const { today, member, view } = await linked(['steps']);
    const updatedAt = new Date(serverNow()).toISOString();
    moveClock(3 * DAY_MS);
    assert.equal((await view()).stale, true);
    const data = { date: today, metric: 'steps', value: 4321 };
    await member.backend.putRecords([{ type: 'correction', id: dayValueId('steps', today), data, updatedAt }]);
    const { lastSyncAt, stale } = await view();
    assert.ok(serverNow() - Date.parse(lastSyncAt) < HOUR_MS);
    assert.equal(stale, false);
  });

  it('tells someone who is signed out whether an invite works, and nothing more', async () => {
    const { code } = await invited();
    assert.deepEqual(await connect().checkInvite(code), {});
    await refused(connect().checkInvite('AAAA-AAAA'), 'invite_unknown', 404);
    moveClock(8 * DAY_MS);
    await refused(connect().checkInvite(code), 'invite_expired', 410);
  });

  it('forgives case, spaces, dashes and a pasted link', async () => {
    const { member, code } = await invited();
    const spaced = [...code.replaceAll('-', '').toLowerCase()].join(' ');
    for (const typed of [spaced, `Join me: https://care.example/invite/${code}?from=chat.`, `app://invite/${code}`]) {
      assert.deepEqual((await member.backend.previewInvite(typed)).asked, ['steps']);
    }
  });

  it('acceptance 8: refuses an invite that is 8 days old, and creates no link', async () => {
    const { carer, member, code } = await invited();
    moveClock(7 * DAY_MS - HOUR_MS);
    await member.backend.previewInvite(code);
    moveClock(DAY_MS + HOUR_MS);
    await refused(member.backend.previewInvite(code), 'invite_expired', 410);
    await refused(member.backend.acceptInvite({ code, metrics: ['steps'] }), 'invite_expired', 410);
    assert.deepEqual((await member.backend.careLinks()).asMember, []);
    assert.equal((await carer.backend.careLinks()).asCarer[0].status, 'expired');
  });

  it('gives each dead invite its own refusal', async () => {
    const { carer, member, code } = await invited();
    const accept = ({ backend }, typed) => backend.acceptInvite({ code: typed, metrics: [] });
    await refused(accept(carer, code), 'invite_own', 403);
    await refused(carer.backend.declineInvite(code), 'invite_own', 403);
    await refused(accept(member, 'AAAA-AAAA'), 'invite_unknown', 404);
    await member.backend.declineInvite(code);
    await refused(accept(member, code), 'invite_declined', 410);

    const cancelled = await carer.backend.createInvite({ metrics: ['steps'] });
    await carer.backend.revokeCare(cancelled.id);
    await refused(accept(member, cancelled.code), 'invite_revoked', 410);

    const used = await carer.backend.createInvite({ metrics: ['steps'] });
    await accept(member, used.code);
    await refused(accept(await signUp(), used.code), 'invite_used', 410);
    await refused(member.backend.declineInvite(used.code), 'invite_used', 410);
  });

  it('refuses bad input and keeps the invite', async () => {
    const { carer, member, code } = await invited();
    await refused(carer.backend.createInvite({ metrics: ['meals'] }), 'invalid_input', 400);
    await refused(carer.backend.createInvite({ metrics: [], alias: 'a\0b' }), 'invalid_input', 400);
    await refused(member.backend.acceptInvite({ code, metrics: ['steps', 'meals'] }), 'invalid_input', 400);
    await refused(member.backend.acceptInvite({ code, metrics: [], utcOffsetMin: 2000 }), 'invalid_input', 400);
    await member.backend.acceptInvite({ code, metrics: ['steps', 'steps'] });
  });

  for (const side of ['member', 'carer']) {
    it(`acceptance 9: ends at once and for good when the ${side} revokes`, async () => {
      const pair = await linked(['steps']);
      const { carer, member, id, code } = pair;
      await refused((await signUp()).backend.revokeCare(id), 'not_found', 404);
      await pair[side].backend.revokeCare(id);
      await pair[side].backend.revokeCare(id);
      assert.deepEqual(await carer.backend.careMembers(), { members: [] });
      await refused(pair.view(), 'not_found', 404);
      await refused(member.backend.changeSharing(id, { metrics: ['steps'] }), 'not_found', 404);
      await refused(member.backend.acceptInvite({ code, metrics: ['steps'] }), 'invite_revoked', 410);
    });

    it(`ends when the ${side} deletes their account`, async () => {
      const pair = await linked(['steps']);
      await pair[side].backend.deleteAccount({ password: pair[side].password });
      const { backend } = side === 'member' ? pair.carer : pair.member;
      assert.deepEqual(await backend.careLinks(), { asCarer: [], asMember: [] });
      await refused(backend.careMember(pair.id), 'not_found', 404);
    });
  }

  it('starts a metric on the day that it is switched on, and hides all of one that is switched off', async () => {
    const { today, carer, member, id, view } = await linked(['steps', 'daylight']);
    const tomorrow = shiftDay(today, 1);
    await enter(member, today, { steps: 5000, water: 1000, daylight: 10 });
    moveClock(DAY_MS);
    await enter(member, tomorrow, { steps: 6000, water: 2000, daylight: 20 });
    await refused(carer.backend.changeSharing(id, { metrics: ['water'] }), 'not_found', 404);
    await member.backend.changeSharing(id, { metrics: ['steps', 'water'] });
    assert.deepEqual((await view()).days, { [today]: { steps: 5000 }, [tomorrow]: { steps: 6000, water: 2000 } });
    await member.backend.changeSharing(id, { metrics: ['daylight'] });
    assert.deepEqual((await view()).days, { [tomorrow]: { daylight: 20 } });
  });

  it("counts in the member's days, and follows their clock", async () => {
    const { today, carer, member, id, code } = await invited();
    const tomorrow = shiftDay(today, 1);
    await enter(member, today, { steps: 5000 });
    await member.backend.acceptInvite({ code, metrics: ['steps'], utcOffsetMin: 13 * 60 });
    const view = await carer.backend.careMember(id);
    assert.deepEqual([view.today, view.shared, view.days], [tomorrow, { steps: tomorrow }, {}]);

    await carer.backend.setCareClock({ utcOffsetMin: 0 });
    assert.equal((await carer.backend.careMember(id)).today, tomorrow);
    await member.backend.setCareClock({ utcOffsetMin: -300 });
    const moved = await carer.backend.careMember(id);
    assert.deepEqual([moved.today, moved.days], [today, {}]);
  });

  it('raises the alert after three finished low days, without showing a score', async () => {
    const { today, member, view } = await linked(['alert']);
    for (const offset of [0, 1, 2]) {
      await enter(member, shiftDay(today, offset), LOW_DAY);
      assert.equal((await view()).alert, false);
      moveClock(DAY_MS);
    }
    const { alert, stale, days } = await view();
    assert.deepEqual({ alert, stale, days }, { alert: true, stale: false, days: {} });
    moveClock(DAY_MS);
    const later = await view();
    assert.deepEqual([later.alert, later.stale], [false, true]);
  });

  it('keeps one link for a pair, so that one revoke ends everything', async () => {
    const { today, carer, member } = await linked(['steps', 'sleep']);
    moveClock(DAY_MS);
    const { id, code } = await carer.backend.createInvite({ metrics: ['steps', 'water'] });
    assert.equal((await member.backend.previewInvite(code)).replaces, true);
    await member.backend.acceptInvite({ code, metrics: ['steps', 'water'] });
    const { members } = await carer.backend.careMembers();
    assert.deepEqual(
      members.map(({ shared }) => shared),
      [{ steps: today, water: shiftDay(today, 1) }],
    );
    await member.backend.revokeCare(id);
    assert.deepEqual(await carer.backend.careMembers(), { members: [] });
  });

  it("lists links with no values, no codes and nothing of the other side's", async () => {
    const { today, carer, member, id, expiresAt } = await linked(['steps']);
    const { asCarer } = await carer.backend.careLinks();
    const common = { id, status: 'active', asked: ['steps'], acceptedAt: asCarer[0].acceptedAt };
    assert.deepEqual(asCarer, [{ ...common, alias: 'Mum', expiresAt }]);
    assert.deepEqual(await member.backend.careLinks(), {
      asCarer: [],
      asMember: [{ ...common, carerEmail: carer.email, shared: { steps: today } }],
    });
  });

  it('limits open invites', async () => {
    const { backend } = await signUp();
    const invite = () => backend.createInvite({ metrics: ['score'] });
    const made = await Promise.all(Array.from({ length: MAX_OPEN_LINKS }, invite));
    await refused(invite(), 'too_many_links', 409);
    await backend.revokeCare(made[0].id);
    await invite();
  });
});
