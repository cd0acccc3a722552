import { defineManifest } from '../engine/manifest.ts';
import { enrolProducers, recordAttendance, removeAttendance, unenrolProducer } from './attendance.ts';
import { activityCommands, projectCommands, reportActivity } from './commands.ts';
import { activities, attendances, participants, projects, resources } from './records.ts';
import { removePlanLine, resourceCommands, setPlanLine } from './resources.ts';

export const projectsManifest = defineManifest({
  records: [projects, activities, participants, attendances, resources],
  commands: [
    ...Object.values(projectCommands),
    ...Object.values(activityCommands),
    ...Object.values(resourceCommands),
    reportActivity,
    enrolProducers,
    unenrolProducer,
    recordAttendance,
    removeAttendance,
    setPlanLine,
    removePlanLine,
  ],
});
