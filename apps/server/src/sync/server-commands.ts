import { closeExceptions } from '@trace/domain/base/exceptions/causes';
import { foundOrganization } from '@trace/domain/base/organizations/founding';
import { adoptMember, withholdModules } from '@trace/domain/base/organizations/hosted';
import { noteHandInDecision } from '@trace/domain/base/organizations/revocation';
import type { Command } from '@trace/domain/engine/command';
import { flagUnmatchedReceipt } from '@trace/domain/exchange/receive';
import { noteUndo } from '@trace/domain/imports/commands';
import { markOverdue } from '@trace/domain/inspections/corrective-actions';
import { stepRework } from '@trace/domain/ledger/reworks';
import { RECORDS } from '@trace/domain/modules';
import { defineStriking } from '@trace/domain/privacy/mentions';
import { noteCertificateEnd } from '@trace/domain/standards/certificates';
import { noteRetirement } from '@trace/domain/standards/standards';

export const strikeMentions = defineStriking(RECORDS);

/** The commands that no caller can send. A restore finds them here, by their type. */
export const SERVER_COMMANDS: ReadonlyMap<string, Command> = new Map(
  [
    adoptMember,
    closeExceptions,
    flagUnmatchedReceipt,
    foundOrganization,
    markOverdue,
    noteCertificateEnd,
    noteHandInDecision,
    noteRetirement,
    noteUndo,
    stepRework,
    strikeMentions,
    withholdModules,
  ].map((command: Command) => [command.type, command]),
);
