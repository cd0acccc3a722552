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
.figure {
  color: var(--green);
  font-size: 44px;
  font-weight: 600;
  line-height: 1.1;
}
footer {
  padding-block: 10px 40px;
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
