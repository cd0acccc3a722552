import { recordPurchase } from '@trace/domain/buying/purchase';
import { plotCommands } from '@trace/domain/farms/plots/commands';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { requirementCommands } from '@trace/domain/standards/requirements';
import { msg } from '~/i18n/t';

export const IMPORTS = {
  producers: {
    title: msg('Import producers'),
    about: msg(
      'An Excel or CSV file with a code and a name for each member. Headers may be in English, French or Spanish.',
    ),
    noun: msg('Producers'),
    list: '/producers',
    command: producerCommands.create,
  },
  plots: {
    title: msg('Import plots'),
    about: msg(
      'GeoJSON, KML, KMZ, GPX, WKT, a zipped Shapefile, or a spreadsheet with positions or ODK shapes.',
    ),
    noun: msg('Plots'),
    list: '/plots',
    command: plotCommands.create,
  },
  purchases: {
    title: msg('Import purchases'),
    about: msg(
      "An Excel or CSV file with the producer's code, the date, the weight and the price of each purchase.",
    ),
    noun: msg('Purchases'),
    list: '/purchases',
    command: recordPurchase,
  },
  checklist: {
    title: msg('Import a checklist'),
    about: msg('An Excel or CSV file with a code and a text for each requirement.'),
    noun: msg('Checklist'),
    list: '/standards',
    command: requirementCommands.create,
  },
};
