// Loaded only through `loadFormats`, so that the readers and writers are one chunk which no screen waits for.
export { readEpcis } from '@trace/formats/epcis/read';
export { readSupplierFile } from '@trace/formats/eudr/package';
export { writeExport, writeGrid } from '@trace/formats/exports/run';
export { readXlsForm } from '@trace/formats/forms/read-form';
export { readFormList } from '@trace/formats/forms/tabs';
export { Preview } from '@trace/formats/imports/preview';
export { readPaymentResults, writePaymentRun } from '@trace/formats/payments/payment-run';
export { payableNumber } from '@trace/formats/payments/mobile-number';
export { liesOutside } from '@trace/formats/plots/countries';
