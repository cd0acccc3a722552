import { createInstance, type TFunction } from 'i18next';
import Negotiator from 'negotiator';

const en = {
  traced: 'Traced to its origin',
  partlyTraced: 'Partly traced to its origin',
  untraced: 'Origin not traced',
  language: 'Language',
  lot: 'Lot {{code}}',
  footer: 'To protect the people who grew it, this page names regions and never a person or a farm.',
  recalled: 'This lot has been recalled',
  recalledText: 'It was recalled on {{date}}. Do not use it, and take it back to where you bought it.',
  grown: 'Where it was grown',
  map: 'Map of where it was grown',
  unknownOrigin: 'Unknown origin',
  otherRegions: 'Other regions',
  severalCountries: 'Several countries',
  supplierDeclared: 'supplier-declared',
  supplierCertified: 'For {{share}} of the lot, this rests on a supplier-declared certificate.',
  scan: 'Scan the label',
  scanLead: 'This address is not complete',
  scanText: 'A product number and a lot code alone open no page. Scan the QR code on the label.',
  certified: 'Certified input',
  certifiedText: 'of what went into this lot came from producers in good standing when it was bought.',
  uncertified: 'This lot carries no certification claim.',
  segregated: 'All of it is certified, and was kept apart from other goods.',
  massBalance:
    'By mass balance: this share was bought as certified, and may have been mixed with other goods.',
  journey: 'Its journey',
  collection_point: 'Collection point',
  collection_pointText: 'Weighed and bought near the farm',
  warehouse: 'Warehouse',
  warehouseText: 'Stored and graded',
  processing: 'Processing',
  processingText: 'Dried, blended or made into a product',
  retail: 'Retail',
  retailText: 'On its way to you',
  missing: 'Not here yet',
  missingLot: 'No lot has this label',
  missingText:
    'A label printed without a signal gets its page once that device is back online. Try again later.',
};

const fr: typeof en = {
  traced: 'Tracé jusqu’à son origine',
  partlyTraced: 'En partie tracé jusqu’à son origine',
  untraced: 'Origine non tracée',
  language: 'Langue',
  lot: 'Lot {{code}}',
  footer:
    'Pour protéger celles et ceux qui l’ont cultivé, cette page cite des régions, jamais une personne ni une exploitation.',
  recalled: 'Ce lot fait l’objet d’un rappel',
  recalledText: 'Il a été rappelé le {{date}}. Ne l’utilisez pas et rapportez-le au point de vente.',
  grown: 'Où il a été cultivé',
  map: 'Carte des lieux de culture',
  unknownOrigin: 'Origine inconnue',
  otherRegions: 'Autres régions',
  severalCountries: 'Plusieurs pays',
  supplierDeclared: 'déclaré par le fournisseur',
  supplierCertified: 'Pour {{share}} du lot, cela repose sur un certificat déclaré par le fournisseur.',
  scan: 'Scannez l’étiquette',
  scanLead: 'Cette adresse est incomplète',
  scanText:
    'Un numéro de produit et un code de lot ne suffisent pas à ouvrir une page. Scannez le code QR de l’étiquette.',
  certified: 'Part certifiée',
  certifiedText: 'des matières de ce lot viennent de producteurs en règle au moment de l’achat.',
  uncertified: 'Ce lot ne revendique aucune certification.',
  segregated: 'Entièrement certifié, et tenu à l’écart des autres marchandises.',
  massBalance:
    'En bilan massique : cette part a été achetée certifiée et a pu être mélangée à d’autres marchandises.',
  journey: 'Son parcours',
  collection_point: 'Point de collecte',
  collection_pointText: 'Pesé et acheté près de l’exploitation',
  warehouse: 'Entrepôt',
  warehouseText: 'Stocké et classé',
  processing: 'Transformation',
  processingText: 'Séché, assemblé ou transformé en produit',
  retail: 'Magasin',
  retailText: 'En route vers vous',
  missing: 'Page pas encore disponible',
  missingLot: 'Aucun lot ne porte cette étiquette',
  missingText:
    'Une étiquette imprimée sans réseau reçoit sa page dès que l’appareil se reconnecte. Réessayez plus tard.',
};

const es: typeof en = {
  traced: 'Trazado hasta su origen',
  partlyTraced: 'Trazado en parte hasta su origen',
  untraced: 'Origen no trazado',
  language: 'Idioma',
  lot: 'Lote {{code}}',
  footer:
    'Para proteger a quienes lo cultivaron, esta página nombra regiones, nunca a una persona ni una finca.',
  recalled: 'Este lote ha sido retirado',
  recalledText: 'Se retiró el {{date}}. No lo use y devuélvalo donde lo compró.',
  grown: 'Dónde se cultivó',
  map: 'Mapa de los lugares de cultivo',
  unknownOrigin: 'Origen desconocido',
  otherRegions: 'Otras regiones',
  severalCountries: 'Varios países',
  supplierDeclared: 'declarado por el proveedor',
  supplierCertified: 'Para el {{share}} del lote, esto se basa en un certificado declarado por el proveedor.',
  scan: 'Escanee la etiqueta',
  scanLead: 'Esta dirección está incompleta',
  scanText:
    'Un número de producto y un código de lote no bastan para abrir una página. Escanee el código QR de la etiqueta.',
  certified: 'Parte certificada',
  certifiedText: 'de la materia prima de este lote viene de productores en regla en el momento de la compra.',
  uncertified: 'Este lote no declara ninguna certificación.',
  segregated: 'Certificado en su totalidad, y mantenido aparte de otras mercancías.',
  massBalance: 'Por balance de masa: esta parte se compró certificada y pudo mezclarse con otras mercancías.',
  journey: 'Su recorrido',
  collection_point: 'Punto de acopio',
  collection_pointText: 'Pesado y comprado cerca de la finca',
  warehouse: 'Almacén',
  warehouseText: 'Almacenado y clasificado',
  processing: 'Procesamiento',
  processingText: 'Secado, mezclado o convertido en producto',
  retail: 'Tienda',
  retailText: 'De camino a usted',
  missing: 'Aún no está aquí',
  missingLot: 'Ningún lote tiene esta etiqueta',
  missingText:
    'Una etiqueta impresa sin señal recibe su página cuando el dispositivo vuelve a conectarse. Inténtelo más tarde.',
};

const resources = { en: { translation: en }, fr: { translation: fr }, es: { translation: es } };
export const LANGUAGE_NAMES: Record<keyof typeof resources, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
};
const i18n = createInstance();
// The page's renderer escapes all text.
await i18n.init({ resources, fallbackLng: 'en', interpolation: { escapeValue: false } });

export interface Reader {
  language: string;
  t: (key: keyof typeof en, values?: Record<string, string>) => string;
}

/** `chosen` is a language that the reader picked on the page, and comes before their browser's. */
export function readerOf(acceptLanguage: string | undefined, chosen?: string): Reader {
  const offered = Object.keys(resources);
  const language =
    offered.find((one) => one === chosen) ??
    new Negotiator({ headers: { 'accept-language': acceptLanguage } }).language(offered) ??
    'en';
  const translate: TFunction = i18n.getFixedT(language);
  return { language, t: (key, values = {}) => translate(key, values) };
}
