import type * as z from 'zod';
import * as alerts from '../alerts/commands';
import * as checklists from '../checklists/commands';
import * as goals from '../goals/commands';
import * as objectives from '../goals/objectiveCommands';
import * as items from '../items/commands';
import * as itemStates from '../items/stateCommands';

/** Every command by its name. Names are permanent: a device's outbox may hold them for years. */
export const commands = { ...items, ...itemStates, ...checklists, ...goals, ...objectives, ...alerts };

export type CommandName = keyof typeof commands;

export type CommandInput<Name extends CommandName> = z.input<(typeof commands)[Name]['input']>;
