import { toString as drawQr } from 'qrcode';
import { html, printHtml } from '~/features/printing/html';
import { translatorFor } from '~/i18n/t';

const STYLE = html`<style>
  body {
    text-align: center;
    font-size: 18pt;
  }
  h1 {
    font-size: 40pt;
    margin: 16mm 0 6mm;
  }
  svg {
    width: 110mm;
    margin: 6mm 0;
  }
  small {
    font-size: 11pt;
    overflow-wrap: anywhere;
  }
</style>`;

/** An A4 sheet for a wall, in the language of those who will read it. */
export async function printPoster(url: string, place: string, language: string | null): Promise<void> {
  const { t } = await translatorFor(language);
  const code = { markup: await drawQr(url, { type: 'svg' }) };
  await printHtml(
    t('Raise a concern'),
    html`${STYLE}
      <h1>${t('Raise a concern')}</h1>
      <p>
        ${t('Unsafe work, unpaid wages, children at work, threats or unfair treatment? Scan this code and tell us.')}
      </p>
      ${code}
      <p>${t('Only the case workers read it. You need not give your name.')}</p>
      <p><b>${place}</b><br /><small>${url}</small></p>`,
  );
}
