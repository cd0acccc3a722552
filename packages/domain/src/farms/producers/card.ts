const CARD = /^commoditytrace:\/\/producers\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;

/** What a producer card's QR holds: the app's own link to them, which tells a stranger nothing. */
export const cardLink = (producerId: string): string => `commoditytrace://producers/${producerId}`;

/** The producer's id, if the text is a card's. */
export const readCard = (text: string): string | undefined => CARD.exec(text.trim())?.[1]?.toLowerCase();
