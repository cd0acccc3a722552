import { defineManifest } from '../engine/manifest.ts';
import { forms, submissions } from './records.ts';
import { correctSubmission, recordSubmission, restoreSubmission, voidSubmission } from './submissions.ts';
import { formCommands, publishForm, retireForm } from './versions.ts';

const { create, update, archive, restore } = formCommands;

export const formsManifest = defineManifest({
  records: [forms, submissions],
  commands: [
    create,
    update,
    archive,
    restore,
    publishForm,
    retireForm,
    recordSubmission,
    correctSubmission,
    voidSubmission,
    restoreSubmission,
  ],
});
