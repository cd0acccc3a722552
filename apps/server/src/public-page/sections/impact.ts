import { html } from 'htm/preact';
import type { VNode } from 'preact';
import type { Reader } from '../frame.ts';
import type { Impact } from '../impact.ts';
import { sayCountry, shortened } from '../words.ts';

const story = (kind: string, title: string, lines: (string | null)[]): VNode =>
  html`<li>
    <small>${kind}</small>
    <h3>${title}</h3>
    ${lines.map((line) => line && html`<p>${line}</p>`)}
  </li>`;

export function impactSection(reader: Reader, { premiums, projects }: Impact): VNode | false {
  if (premiums.length + projects.length === 0) return false;
  const { t, language } = reader;
  const count = (figure: number): string => figure.toLocaleString(language);
  return html`<section class="impact">
    <h2>${t('For the growers')}</h2>
    <ul>
      ${premiums.map(({ country, amount, currency, among, growers }) =>
        story(
          `${t('Premium')} · ${sayCountry(reader, country)}`,
          Number(amount).toLocaleString(language, {
            style: 'currency',
            currency,
            currencyDisplay: 'name',
            trailingZeroDisplay: 'stripIfInteger',
          }),
          [
            t(
              'Awarded on top of the price to about {{among}} growers, for this harvest. About {{growers}} of them supplied this lot.',
              { among: count(among), growers: count(growers) },
            ),
          ],
        ),
      )}
      ${projects.map(({ country, name, goal, isOver, growers }) =>
        story(`${t('Project')} · ${sayCountry(reader, country)}`, shortened(name, 80), [
          goal && t('Its goal: {{goal}}', { goal: shortened(goal, 200) }),
          isOver
            ? t('About {{growers}} of this lot’s growers took part.', { growers: count(growers) })
            : t('About {{growers}} of this lot’s growers take part.', { growers: count(growers) }),
        ]),
      )}
    </ul>
    <small>${t('As recorded by the growers’ organizations, who chose to share it.')}</small>
  </section>`;
}
