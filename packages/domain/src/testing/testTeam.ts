import { randomUUID } from 'node:crypto';
import {
  admitMember,
  changeRole,
  commands,
  Draft,
  foundTeam,
  parseOrRefuse,
  RowLayer,
  runCommand,
} from '../index';

/** A team in memory with an owner, a manager and two members, which keeps a log as the server does. */
export function testTeam({ now = '2027-03-08T09:00:00.000Z', timezone = 'Europe/Berlin' } = {}) {
  const rows = new RowLayer();
  const teamId = randomUUID();

  const team = {
    id: teamId,
    now,
    rows,
    log: [],
    events: [],
    all: (entity) => [...rows.table(entity).values()].flatMap(({ row }) => row ?? []),
    get: (entity, id) => rows.get(entity, id),

    apply(action) {
      const draft = new Draft(rows, { teamId, commandId: randomUUID(), now: team.now });
      const result = action(draft);

      for (const change of draft.changes) rows.put(change);
      team.log.push({ at: team.now, changes: draft.changes });
      team.events.push(...draft.events);

      return result;
    },
  };

  function person(id = randomUUID()) {
    const run = (name, input) =>
      team.apply((draft) =>
        runCommand(commands[name], draft, id, parseOrRefuse(commands[name].input, input)),
      );

    return { id, run, do: (name, input) => run(name, input).rowId };
  }

  const [owner, manager, member, other] = [person(), person(), person(), person()];
  team.apply((draft) => {
    foundTeam(draft, owner.id, { name: 'Ops', timezone });
    for (const { id } of [manager, member, other]) admitMember(draft, id);
    changeRole(draft, manager.id, 'manager');
  });

  return { team, owner, manager, member, other };
}
