/* A lot's page. `palette.ts` gives the colours that follow from the brand's. */
:root {
  --green: var(--on-light);
  --serif: 'Iowan Old Style', Charter, Georgia, 'Noto Serif', serif;
  --gutter: max(20px, 50vw - 300px);
}
@media (prefers-color-scheme: dark) {
  :root {
    --green: var(--on-dark);
  }
}
header,
main,
footer,
.recall {
  padding-inline: var(--gutter);
}
.recall {
  padding-block: 20px;
}
.recall h2 {
  font: inherit;
  font-size: 22px;
  font-weight: 700;
}
h1,
h2,
h3,
.figure {
  font-family: var(--serif);
  font-weight: 500;
  line-height: 1.2;
}
header {
  background: var(--brand);
  color: var(--on-brand);
  padding-block: 20px 56px;
}
.brand {
  align-items: center;
  display: flex;
  font-size: 15px;
  font-weight: 600;
  gap: 12px;
  letter-spacing: 0.16em;
  margin-bottom: 36px;
  min-height: 48px;
  text-transform: uppercase;
}
.brand img {
  background: #fff;
  border-radius: 8px;
  height: 48px;
  max-width: 45%;
  object-fit: contain;
  padding: 4px;
}
.picture {
  border-radius: 14px;
  display: block;
  margin: -12px 0 28px;
  max-height: 260px;
  max-width: 100%;
}
.lead,
.claim h2,
.impact li small,
dt {
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
h1 {
  font-size: clamp(36px, 5vw, 60px);
  letter-spacing: -0.02em;
  line-height: 1.08;
  margin-block: 8px 10px;
}
.from {
  font: italic 20px/1.35 var(--serif);
}
.route {
  display: block;
  margin: 8px -20px -16px;
  width: calc(100% + 40px);
}
.route stop {
  stop-color: var(--on-brand);
}
.route path {
  fill: none;
  stroke-linecap: round;
}
.dots {
  stroke: url(#fade);
  stroke-dasharray: 0 6;
  stroke-width: 2.8;
}
.dots.named {
  stroke: var(--on-brand);
  opacity: 0.9;
}
.legs {
  stroke: var(--route);
  stroke-width: 3;
}
.route circle {
  fill: var(--brand);
  stroke: var(--route);
  stroke-width: 3.5;
}
.route circle.named {
  fill: var(--route);
}
text {
  fill: var(--on-brand);
  font-size: 20px;
  font-weight: 600;
  paint-order: stroke;
  stroke: var(--brand);
  stroke-linejoin: round;
  stroke-width: 7;
}
tspan {
  font-size: 18px;
  font-weight: 400;
}
main {
  display: grid;
  gap: 48px 64px;
  grid-template-columns: minmax(0, 1fr);
  padding-top: 40px;
}
main h2 {
  font-size: 26px;
  margin-bottom: 18px;
}
main section > small {
  margin-top: 18px;
}
.claim,
.impact li {
  background: var(--surface);
  border: 1px solid var(--line);
  border-radius: 14px;
  padding: 22px;
}
.claim {
  margin-top: -72px;
}
.claim h2,
.impact li small {
  color: var(--green);
  margin-bottom: 10px;
}
.claim div {
  align-items: center;
  display: flex;
  gap: 16px;
}
.figure {
  font-size: 22px;
}
/* A ring that is filled as far as the claim goes. */
.seal {
  background:
    radial-gradient(closest-side, var(--surface) 78%, #0000 81%),
    conic-gradient(var(--green) var(--share), var(--line) 0);
  border-radius: 50%;
  flex: none;
  line-height: 0;
  padding: 15px;
}
.icon {
  fill: none;
  flex: none;
  height: 30px;
  stroke: var(--green);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.8;
  width: 30px;
}
.model {
  border-top: 1px solid var(--line);
  color: var(--muted);
  font-size: 15px;
  margin-top: 18px;
  padding-top: 14px;
}
.model b {
  color: var(--ink);
  display: block;
}
summary {
  color: var(--green);
  cursor: pointer;
  font-size: 15px;
  font-weight: 600;
  margin-bottom: -10px;
  padding-block: 11px;
}
details small {
  margin-top: 10px;
}
.origins {
  background: var(--sea);
  border-radius: 14px;
  display: block;
  margin-bottom: 8px;
  width: 100%;
}
.origins path {
  fill: var(--line);
  stroke: var(--surface);
  stroke-linejoin: round;
  stroke-width: 1.5;
}
.origins .named {
  fill: var(--green);
}
.origins circle {
  fill: var(--gold);
  stroke: var(--surface);
  stroke-width: 2.5;
}
/* The rule under a region is also the bar of its share. */
.regions li {
  background: linear-gradient(90deg, var(--green) var(--share), var(--line) 0) bottom / 100% 3px no-repeat;
  display: flex;
  gap: 16px;
  justify-content: space-between;
  padding-block: 14px 10px;
}
.regions .unknown {
  --green: var(--muted);
}
.regions small {
  display: inline;
  font-size: inherit;
}
.regions b {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  white-space: nowrap;
}
.stops li {
  background: linear-gradient(var(--line) 0 0) 21px 0 / 2px 100% no-repeat;
  display: flex;
  gap: 16px;
  line-height: 1.35;
  padding-bottom: 22px;
}
.stops li:last-child {
  background: none;
  padding-bottom: 0;
}
.stops b {
  font-weight: 600;
}
.stops .icon {
  background: var(--surface);
  border: 1px solid var(--line);
  border-radius: 50%;
  height: 44px;
  padding: 9px;
  width: 44px;
}
.dates {
  display: inline-block;
}
.check {
  color: var(--muted);
  display: block;
  font-size: 14px;
  margin-top: 4px;
}
.internal,
.independent {
  color: var(--green);
}
.independent {
  font-weight: 600;
}
.independent::before,
.internal::before {
  content: '✓ ';
}
.impact ul {
  display: grid;
  gap: 14px;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
}
h3 {
  font-size: 24px;
}
.impact p {
  font-size: 15px;
  margin-top: 8px;
}
footer {
  border-top: 1px solid var(--line);
  margin-top: 48px;
  padding-block: 28px 24px;
}
dl {
  display: flex;
  flex-wrap: wrap;
  gap: 14px 36px;
  margin-bottom: 22px;
}
dd {
  color: var(--ink);
  font-size: 15px;
}
@media (min-width: 900px) {
  :root {
    --gutter: max(40px, 50vw - 520px);
  }
  header {
    display: flex;
    gap: 40px;
    padding-block: 32px 64px;
  }
  header div {
    flex: 1;
  }
  .brand {
    margin-bottom: 72px;
  }
  .route {
    align-self: center;
    margin: 0;
    width: 52%;
  }
  main {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .claim,
  .impact {
    grid-column: 1 / -1;
  }
  .claim {
    padding: 28px 32px;
  }
  .figure {
    font-size: 28px;
  }
}
