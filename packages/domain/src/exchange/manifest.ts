import { defineManifest } from '../engine/manifest.ts';
import { buyerCommands, buyers } from './buyers.ts';
import { cancelSending } from './cancel.ts';
import { answerContract, contractCommands } from './contracts/commands.ts';
import { followContracts } from './contracts/follow.ts';
import { contracts } from './contracts/records.ts';
import { correctReceipt } from './correct-receipt.ts';
import { correctDelivery } from './deliveries.ts';
import { dispatchDelivery, dispatchLot } from './dispatch.ts';
import { intakeLot } from './intake.ts';
import { filePlots } from './plots-on-file.ts';
import { followEarlierSales, outsideShipments } from './outside-shipments.ts';
import { productCommands } from './products.ts';
import { followQuality } from './quality.ts';
import { countReached, issueRecall, noteBuyersTold, releaseLots } from './recall.ts';
import { receiveLot } from './receive.ts';
import { products, statements, supplierCertificates, supplierPlots } from './records.ts';
import { checkSeals } from './seals.ts';
import { raiseDisclosure, refuseShipment } from './shipments.ts';

export const exchangeManifest = defineManifest({
  records: [buyers, contracts, outsideShipments, products, supplierPlots, supplierCertificates, statements],
  commands: [
    intakeLot,
    filePlots,
    receiveLot,
    correctReceipt,
    dispatchLot,
    dispatchDelivery,
    cancelSending,
    correctDelivery,
    checkSeals,
    ...Object.values(buyerCommands),
    ...Object.values(contractCommands),
    answerContract,
    refuseShipment,
    raiseDisclosure,
    issueRecall,
    releaseLots,
    noteBuyersTold,
    ...Object.values(productCommands),
  ],
  followers: [followEarlierSales, followContracts, followQuality, countReached],
});
