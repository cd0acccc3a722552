// Loaded only through `loadFormats`, so that the readers and writers are one chunk which no screen waits for.
export { readSupplierFile } from '@trace/formats/eudr/package';
export { writeGrid, writeRecords } from '@trace/formats/exports/records';
export { loadRegistry, writeRegistry } from '@trace/formats/exports/registry';
export { loadHeld } from '@trace/formats/imports/importer';
export { Preview } from '@trace/formats/imports/preview';
export { IMPORTERS } from '@trace/formats/imports/run';
export { readPaymentResults, writePaymentRun } from '@trace/formats/payments/payment-run';
