import { defineManifest } from '../engine/manifest.ts';
import { addStep, caseEdits, closeCase, openCase, removeStep, reopenCase, reportCase } from './cases.ts';
import { followPeople } from './follow.ts';
import { householdVisitCommands, personCommands } from './people.ts';
import { cases, caseTriggers, householdVisits, labourRules, people } from './records.ts';
import { labourRuleCommands } from './rules.ts';
import { caseTriggerCommands, followAnswers } from './triggers.ts';

export const fairWorkManifest = defineManifest({
  records: [labourRules, people, householdVisits, cases, caseTriggers],
  commands: [
    ...Object.values(labourRuleCommands),
    ...Object.values(personCommands),
    ...Object.values(householdVisitCommands),
    ...Object.values(caseTriggerCommands),
    openCase,
    reportCase,
    caseEdits.update,
    addStep,
    removeStep,
    closeCase,
    reopenCase,
  ],
  followers: [followPeople, followAnswers],
});
