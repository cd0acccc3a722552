:root {
  color-scheme: light dark;
  --ground: #f6f3ec;
  --surface: #fffefb;
  --ink: #1f2420;
  --muted: #5f625a;
  --line: #e2ddd0;
  --sea: #e6eff0;
  --green: #14533c;
  --forest: #10362a;
  --gold: #e2b04a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #131612;
    --surface: #1c201b;
    --ink: #edeae0;
    --muted: #a7a99e;
    --line: #31362f;
    --sea: #141d1f;
    --green: #7fcba4;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--ground);
  color: var(--ink);
  font:
    17px/1.5 'IBM Plex Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  background: var(--forest);
  color: #f6f3ec;
  padding: 48px 0 72px;
}
header > *,
main,
footer {
  max-width: 620px;
  margin: 0 auto;
  padding: 0 20px;
}
header p {
  color: #b9cfc2;
}
header .lead {
  color: var(--gold);
  font-size: 13px;
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
h1 {
  font-size: 38px;
  font-weight: 600;
  line-height: 1.15;
  letter-spacing: -0.02em;
  padding-block: 8px;
}
main {
  margin-top: -40px;
}
section {
  background: var(--surface);
  border: 1px solid var(--line);
  border-radius: 10px;
  margin-bottom: 14px;
  padding: 20px;
}
h2 {
  color: var(--muted);
  font-size: 14px;
  font-weight: 600;
  margin-bottom: 12px;
}
li {
  list-style: none;
}
.regions li + li {
  margin-top: 14px;
}
.row {
  display: flex;
  gap: 16px;
  justify-content: space-between;
  font-variant-numeric: tabular-nums;
}
.row b {
  white-space: nowrap;
}
.bar {
  background: var(--line);
  border-radius: 3px;
  height: 6px;
  margin-top: 6px;
  overflow: hidden;
}
.bar i {
  background: var(--green);
  display: block;
  height: 100%;
}
.bar.unknown i {
  background: var(--muted);
}
nav {
  display: flex;
  gap: 20px;
}
nav a {
  color: var(--green);
  padding-block: 12px;
}
nav a[aria-current='true'] {
  color: var(--ink);
  font-weight: 600;
  text-decoration: none;
}
.figure {
  color: var(--green);
  font-size: 44px;
  font-weight: 600;
  line-height: 1.1;
}
.chain li {
  border-left: 2px solid var(--line);
  margin-left: 7px;
  padding: 0 0 18px 22px;
  position: relative;
  line-height: 1.3;
}
.chain li:last-child {
  border-color: transparent;
  padding-bottom: 0;
}
.chain li::before {
  background: var(--green);
  border: 3px solid var(--surface);
  border-radius: 50%;
  content: '';
  height: 14px;
  left: -11px;
  position: absolute;
  top: 0;
  width: 14px;
}
.chain + small {
  margin-top: 16px;
}
.check {
  border: 1px solid var(--line);
  border-radius: 6px;
  color: var(--muted);
  display: inline-block;
  font-size: 13px;
  margin: 6px 6px 0 0;
  padding: 3px 8px;
}
.check.internal {
  border-color: var(--green);
  color: var(--green);
}
.check.independent {
  background: var(--green);
  border-color: var(--green);
  color: var(--surface);
}
small,
footer {
  color: var(--muted);
  display: block;
  font-size: 14px;
}
footer {
  padding-block: 10px 40px;
}
svg {
  background: var(--sea);
  border-radius: 6px;
  display: block;
  margin-bottom: 16px;
  width: 100%;
}
path {
  fill: var(--line);
  stroke: var(--surface);
  stroke-linejoin: round;
  stroke-width: 1.5;
}
path.origin {
  fill: var(--green);
}
circle {
  fill: var(--gold);
  stroke: var(--forest);
  stroke-width: 2;
}
.standard {
  border-top: 1px solid var(--line);
  margin-top: 14px;
  padding-top: 14px;
}
.standard b:first-child {
  white-space: normal;
}
.recall {
  background: #9c2a1e;
  border-color: #9c2a1e;
  color: #fff;
}
.recall h2 {
  color: inherit;
  font-size: 20px;
  margin-bottom: 4px;
}
.picture {
  display: block;
  margin: 0 auto;
  max-height: 280px;
  max-width: 100%;
  border-radius: 6px;
}

label {
  display: block;
  font-weight: 600;
  margin-block: 14px 6px;
}
input,
textarea,
button {
  border: 1px solid var(--muted);
  border-radius: 8px;
  box-sizing: border-box;
  font: inherit;
  min-height: 48px;
  padding: 10px 12px;
  width: 100%;
}
button {
  background: var(--green);
  border: 0;
  color: var(--surface);
  font-weight: 600;
  margin-top: 16px;
}
.written {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
