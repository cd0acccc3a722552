import { defineManifest } from '../engine/manifest.ts';
import { addStep, closeCase, openCase, removeStep, reopenCase, reportCase, caseEdits } from './cases.ts';
import { followPeople } from './follow.ts';
import { householdVisitCommands, personCommands } from './people.ts';
import { cases, householdVisits, labourRules, people } from './records.ts';
import { labourRuleCommands } from './rules.ts';

export const fairWorkManifest = defineManifest({
  records: [labourRules, people, householdVisits, cases],
  commands: [
    ...Object.values(labourRuleCommands),
    ...Object.values(personCommands),
    ...Object.values(householdVisitCommands),
    openCase,
    reportCase,
    caseEdits.update,
    addStep,
    removeStep,
    closeCase,
    reopenCase,
  ],
  followers: [followPeople],
});
