import { closeExceptions } from '@trace/domain/base/exceptions/causes';
import { foundOrganization } from '@trace/domain/base/organizations/founding';
import { adoptMember, withholdModules } from '@trace/domain/base/organizations/hosted';
import { noteHandInDecision } from '@trace/domain/base/organizations/revocation';
import { updateRegulationLists } from '@trace/domain/base/organizations/scopes';
import { signAssessment } from '@trace/domain/due-diligence/assessments';
import { beginFiling, noteFiling, noteStatementCheck } from '@trace/domain/due-diligence/filings';
import { isSealed, type Command } from '@trace/domain/engine/command';
import { flagUnmatchedReceipt } from '@trace/domain/exchange/receive';
import { raiseGrievance } from '@trace/domain/fair-work/cases';
import { noteUndo } from '@trace/domain/imports/commands';
import { markOverdue } from '@trace/domain/inspections/corrective-actions';
import { stepRework } from '@trace/domain/ledger/reworks';
import { COMMANDS, RECORDS } from '@trace/domain/modules';
import { defineStriking } from '@trace/domain/privacy/mentions';
import { noteCertificateEnd } from '@trace/domain/standards/certificates';
import { noteRetirement } from '@trace/domain/standards/standards';
import { acceptInvitation, createInvitation } from '@trace/domain/suppliers/invitations';
import { sql } from 'kysely';

export const strikeMentions = defineStriking(RECORDS);

/** The commands that no caller can send. A restore finds them here, by their type. */
export const SERVER_COMMANDS: ReadonlyMap<string, Command> = new Map(
  [
    acceptInvitation,
    adoptMember,
    beginFiling,
    closeExceptions,
    createInvitation,
    noteFiling,
    noteStatementCheck,
    signAssessment,
    flagUnmatchedReceipt,
    foundOrganization,
    markOverdue,
    noteCertificateEnd,
    noteHandInDecision,
    noteRetirement,
    noteUndo,
    raiseGrievance,
    stepRework,
    strikeMentions,
    updateRegulationLists,
    withholdModules,
  ].map((command: Command) => [command.type, command]),
);

/**
 * True of the entries of the audit log that users may see. Sealed commands are left out whole, so that nobody
 * learns even who reported a case.
 */
export const IS_UNSEALED = sql<boolean>`changes.type <> all(${[...COMMANDS, ...SERVER_COMMANDS.values()]
  .filter(isSealed)
  .map(({ type }) => type)}::text[])`;
