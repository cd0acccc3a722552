import type { Case } from '@trace/domain/fair-work/records';
import { html } from 'htm/preact';
import type { VNode } from 'preact';
import { languages, page, type Reader } from '../public-page/frame.ts';

export interface Desk {
  orgId: string;
  name: string;
}

export interface Grievance {
  /**
   * The grievance's code. It is made when the form is shown, so that sending the form twice raises only one
   * grievance.
   */
  code: string;
  site?: string;
  text?: string;
  contact?: string;
}

const notice = (text: string | undefined): VNode | undefined =>
  text ? html`<section class="recall" role="alert">${text}</section>` : undefined;

const answerForm = ({ t, language }: Reader, { orgId }: Desk): VNode =>
  html`<section>
    <h2>${t('Read the answer')}</h2>
    <form method="post" action=${`/g/${orgId}/answer?lang=${language}`}>
      <label for="code">${t('Your code')}</label>
      <input id="code" name="code" required autocomplete="off" autocapitalize="characters" />
      <button>${t('Show the answer')}</button>
    </form>
  </section>`;

export function grievancePage(
  reader: Reader,
  desk: Desk,
  { code, site, text, contact }: Grievance,
  problem?: string,
): string {
  const { t, language } = reader;
  return page(language, {
    lead: desk.name,
    title: t('Raise a concern'),
    lines: [t('Only the case workers read it. You need not give your name.')],
    sections: [
      notice(problem),
      html`<section>
        <form method="post" action=${`/g/${desk.orgId}?lang=${language}`} autocomplete="off">
          <input type="hidden" name="code" value=${code} />
          <input type="hidden" name="site" value=${site} />
          <label for="text">${t('What happened, where and when? Write in any language.')}</label>
          <textarea id="text" name="text" rows="7" maxlength="3800" required value=${text} />
          <label for="contact">${t('Your name and phone number, if you wish')}</label>
          <input id="contact" name="contact" maxlength="200" value=${contact} />
          <button>${t('Send')}</button>
        </form>
      </section>`,
      answerForm(reader, desk),
    ],
    footer: [languages(reader, site ? `&site=${site}` : '')],
  });
}

export function raisedPage(reader: Reader, desk: Desk, code: string): string {
  const { t, language } = reader;
  return page(language, {
    lead: desk.name,
    title: t('We have your message'),
    lines: [t('Write this code down. It is the only way to read the answer.')],
    sections: [html`<section><p class="figure">${code}</p></section>`, answerForm(reader, desk)],
  });
}

/** It never shows what was written, since others may learn the code. */
export function answerPage(reader: Reader, desk: Desk, { steps, step_notes, closed_on }: Case): string {
  const { t, language } = reader;
  const replies = steps.filter(({ id, kind }) => kind === 'reply' && step_notes[id]);
  const state = steps.length > 0 ? t('A case worker is looking into it.') : t('It waits for a case worker.');
  return page(language, {
    lead: desk.name,
    title: t('Your concern'),
    lines: [closed_on ? t('The case is closed.') : state],
    sections: [
      replies.length === 0 &&
        html`<section>${t('There is no answer yet. Look again in a few days.')}</section>`,
      ...replies.map(
        ({ id, date }) =>
          html`<section>
            <h2>${new Date(date).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' })}</h2>
            <p class="written">${step_notes[id]}</p>
          </section>`,
      ),
    ],
  });
}

export function noAnswerPage(reader: Reader, desk: Desk, problem: string): string {
  const { t, language } = reader;
  return page(language, {
    title: t('Your concern'),
    lines: [desk.name],
    sections: [notice(problem), answerForm(reader, desk)],
  });
}

export function noDeskPage(reader: Reader): string {
  const { t, language } = reader;
  const text = t('This organization has no case worker at present. Speak to someone you trust there.');
  return page(language, {
    title: t('Raise a concern'),
    lines: [t('Nobody reads this page')],
    sections: [html`<section>${text}</section>`],
    footer: [languages(reader)],
  });
}
