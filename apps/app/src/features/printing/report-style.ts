import { html, type Html } from './html';

export const REPORT_STYLE = html`<style>
  h1 {
    margin: 0 0 1mm;
  }
  h2 {
    margin: 8mm 0 1mm;
    break-after: avoid;
  }
  p {
    margin: 1.5mm 0;
  }
  table {
    width: 100%;
    margin: 2mm 0;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 1.5mm 2mm 1.5mm 0;
    border-bottom: 0.2mm solid #bbb;
    text-align: left;
    vertical-align: top;
  }
  th {
    border-bottom: 0.5mm solid #14533c;
  }
  .typed {
    margin: 0 0 1mm;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  .findings td:nth-child(-n + 2) {
    white-space: nowrap;
  }
  .figures :is(th, td) + * {
    text-align: right;
    white-space: nowrap;
  }
  img {
    max-height: 30mm;
    max-width: 60mm;
    margin: 1mm 2mm 0 0;
  }
  .answers :is(th, td):not(:nth-child(2)) {
    width: 26mm;
  }
  .signatures {
    margin-top: 10mm;
    table-layout: fixed;
    break-inside: avoid;
  }
  .signatures td {
    height: 20mm;
  }
</style>`;

/** A user’s text, with its line breaks. */
export const typed = (text: string): Html => html`<p class="typed">${text}</p>`;
