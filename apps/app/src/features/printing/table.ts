import { html, type Html } from './html';

/** Nothing where there are no rows. */
export const table = (heads: string[], rows: (string | Html)[][], className = ''): Html | false =>
  rows.length > 0 &&
  html`<table class="${className}">
    <thead>
      <tr>
        ${heads.map((head) => html`<th>${head}</th>`)}
      </tr>
    </thead>
    ${rows.map(
      (row) =>
        html`<tr>
          ${row.map((cell) => html`<td>${cell}</td>`)}
        </tr>`,
    )}
  </table>`;
