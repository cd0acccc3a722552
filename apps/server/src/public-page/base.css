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
li {
  list-style: none;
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
small,
footer {
  color: var(--muted);
  display: block;
  font-size: 14px;
}
section.recall {
  background: #9c2a1e;
  border-color: #9c2a1e;
  color: #fff;
}
.recall h2 {
  color: inherit;
  font-size: 20px;
  margin-bottom: 4px;
}
