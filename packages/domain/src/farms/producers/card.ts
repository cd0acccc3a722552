const CARD = /^commoditytrace:\/\/producers\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;

/** What a producer card's QR holds: the app's own link to them, which tells a stranger nothing. */
export const cardLink = (producerId: string): string => `commoditytrace://producers/${producerId}`;

/** The producer's id, if the text is a card's. */
export const readCard = (text: string): string | undefined => CARD.exec(text.trim())?.[1]?.toLowerCase();

/** An identity card's code can run to kilobytes, most of them a signature. This much tells two cards apart. */
export const MAX_CARD_LENGTH = 500;

/** What is kept of another issuer's barcode or QR. Many part their fields with control characters. */
export const cardNumber = (scanned: string): string =>
  scanned
    .slice(0, MAX_CARD_LENGTH)
    .replace(/[\s\p{Cc}\p{Surrogate}]+/gu, ' ')
    .trim();
