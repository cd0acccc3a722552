import { defineManifest } from '../engine/manifest.ts';
import { followActuals } from './actuals.ts';
import { enrolProducers, recordAttendance, removeAttendance, unenrolProducer } from './attendance.ts';
import { activityCommands, projectCommands, reportActivity } from './commands.ts';
import { expenseCommands } from './expenses.ts';
import { farmActionCommands } from './farm-plan.ts';
import { indicatorCommands } from './indicators.ts';
import { setPremiumPublic, setProjectPublic } from './publicity.ts';
import {
  activities,
  attendances,
  expenses,
  farmActions,
  indicators,
  participants,
  projects,
  resources,
  supplies,
  supplyEntries,
} from './records.ts';
import { removePlanLine, resourceCommands, setPlanLine } from './resources.ts';
import { followProjectGrants } from './granted-totals.ts';
import { followSupplies, supplyCommands, supplyEntryCommands } from './supplies.ts';

export const projectsManifest = defineManifest({
  records: [
    projects,
    activities,
    participants,
    attendances,
    resources,
    expenses,
    supplies,
    supplyEntries,
    farmActions,
    indicators,
  ],
  commands: [
    ...Object.values(projectCommands),
    ...Object.values(activityCommands),
    ...Object.values(resourceCommands),
    ...Object.values(expenseCommands),
    ...Object.values(supplyCommands),
    ...Object.values(supplyEntryCommands),
    ...Object.values(farmActionCommands),
    ...Object.values(indicatorCommands),
    reportActivity,
    enrolProducers,
    unenrolProducer,
    recordAttendance,
    removeAttendance,
    setPlanLine,
    removePlanLine,
    setProjectPublic,
    setPremiumPublic,
  ],
  followers: [followSupplies, followActuals, followProjectGrants],
});
