import { defineManifest } from '../engine/manifest.ts';
import { cancelSending } from './cancel.ts';
import { correctReceipt } from './correct-receipt.ts';
import { dispatchDelivery, dispatchLot } from './dispatch.ts';
import { intakeLot } from './intake.ts';
import { filePlots } from './plots-on-file.ts';
import { productCommands } from './products.ts';
import { countReached, issueRecall, noteBuyersTold, releaseLots } from './recall.ts';
import { receiveLot } from './receive.ts';
import { products, statements, supplierCertificates, supplierPlots } from './records.ts';
import { raiseDisclosure, refuseShipment } from './shipments.ts';

export const exchangeManifest = defineManifest({
  records: [products, supplierPlots, supplierCertificates, statements],
  commands: [
    intakeLot,
    filePlots,
    receiveLot,
    correctReceipt,
    dispatchLot,
    dispatchDelivery,
    cancelSending,
    refuseShipment,
    raiseDisclosure,
    issueRecall,
    releaseLots,
    noteBuyersTold,
    ...Object.values(productCommands),
  ],
  followers: [countReached],
});
