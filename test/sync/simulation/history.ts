import { deeds, saveEditor } from "./people";
import { untilQuiet } from "./wire";
import { startOver, type Member, type World } from "./world";

/** The app's own poll, unless a sync is under way. */
async function poll({ phone, wire }: Member) {
  await untilQuiet();
  if (!wire.isBusy()) void phone.planner.sync();
  await untilQuiet();
}

const happenings = {
  async sync(_: World, member: Member) {
    await poll(member);
    await member.wire.drain();
  },
  async carry(_: World, member: Member, { hops }) {
    await poll(member);
    await member.wire.carry(hops);
  },
  async lose(world: World, member: Member, step) {
    await happenings.carry(world, member, step);
    member.wire.loseAll();
  },
  /** An earlier request arrives again, or for the first time after the phone gave it up. */
  async repeat(_: World, { phone, toServer }: Member, { pick }) {
    const sent = phone
      .tripsTo("/sync")
      .filter(({ json }) => json.changes.length > 0);
    if (sent.length > 0) await toServer(sent.at(-1 - (pick % sent.length)));
  },
  async toggleLink({ server, user, linked }: World, { account }: Member) {
    if (linked.delete(account)) return server.unlink(account, user);
    linked.add(account);
    await server.link(account, user);
  },
  killAfter(_: World, { phone }: Member, { writes }) {
    phone.device.writesLeft = writes;
  },
  setClock: (_: World, { phone }: Member, { clockError }) =>
    phone.setClockOff(clockError),
};

/** Few phones have anything to settle, so that step goes to the next one that does. */
async function whoTakes({ members }: World, { kind, phone }) {
  if (kind === "settle") {
    for (const member of [
      ...members.slice(phone),
      ...members.slice(0, phone),
    ]) {
      const { lost, refused } = await member.phone.problems();
      if (lost.length + refused.length > 0) return member;
    }
  }
  return members[phone];
}

async function take(world: World, step) {
  const member = await whoTakes(world, step);
  if (step.kind in deeds) {
    // An open editor covers the screen, so it is saved before anything else is done.
    await saveEditor(world, member);
    await restartIfKilled(member);
    await deeds[step.kind](world, member, step);
  } else await happenings[step.kind](world, member, step);
  await restartIfKilled(member);
}

async function restartIfKilled({ phone, wire }: Member) {
  await untilQuiet();
  if (phone.device.isRunning()) return;
  wire.loseAll();
  await phone.restart();
}

/** The faults end, and the phones sync in turn until all have heard the last news. */
async function calmDown({ members, accepted }: World) {
  for (let turn = 0, waiting = members.length; waiting > 0; turn++) {
    const { phone, wire } = members[turn % members.length];
    const known = accepted.size;
    phone.device.writesLeft = Infinity;
    void phone.planner.sync();
    await wire.drain();
    waiting = (accepted.size > known ? members.length : waiting) - 1;
  }
}

const opening = [
  ...["event", "instruction", "survey"].map((type) => ({
    kind: "create",
    phone: 0,
    type,
  })),
  ...[0, 1, 2].map((phone) => ({ kind: "sync", phone })),
];

export async function live(world: World, { clockErrors, steps }) {
  await startOver(world);
  for (const step of opening) await take(world, step);
  world.members.forEach(({ phone }, index) =>
    phone.setClockOff(clockErrors[index])
  );
  for (const step of steps) await take(world, step);
  for (const member of world.members) {
    await saveEditor(world, member);
    await restartIfKilled(member);
  }
  await calmDown(world);
}
