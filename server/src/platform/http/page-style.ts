/** The colours, type and shapes of LOOK.md, for pages that work without the app. */
export const PAGE_STYLE = `
:root {
  --band: #0b4a2b; --primary: #0e6b3a; --paper: #f3f6f0; --card: #fff;
  --ink: #12211a; --quiet: #4c5e53; --line: #12211a24; --error: #b3261e;
  --gutter: max(1rem, 50vw - 20rem);
}
@media (prefers-color-scheme: dark) {
  :root {
    --band: #0c2a1a; --primary: #6fd99a; --paper: #0b130e; --card: #16221a;
    --ink: #e8f1ea; --quiet: #a5b8ab; --line: #e8f1ea24; --error: #ffb4ab;
  }
}
@font-face { font-family: 'Saira Condensed'; font-weight: 700; font-display: swap; src: url(/headings.ttf); }
* { box-sizing: border-box; }
body {
  display: flex; flex-direction: column; min-height: 100vh; margin: 0; overflow-wrap: anywhere;
  font: 1rem/1.5 system-ui, sans-serif; color: var(--ink); background: var(--paper);
}
header, main, footer { padding: 0.5rem var(--gutter) 1rem; }
main { flex: 1; }
header {
  color: #fff;
  background: repeating-linear-gradient(90deg, #0000 0 3rem, #ffffff0a 3rem 6rem) var(--band);
}
header div { display: flex; justify-content: space-between; }
header a, footer a { display: flex; align-items: center; min-height: 3rem; }
header a { color: inherit; }
footer { display: flex; flex-wrap: wrap; column-gap: 1.5rem; border-top: 1px solid var(--line); }
h1, h2, .brand { font-family: 'Saira Condensed', system-ui, sans-serif; line-height: 1.15; }
h1 { margin: 0.25rem 0 0; font-size: 2.25rem; }
h2 { margin: 1.75rem 0 0.5rem; font-size: 1.5rem; scroll-margin-top: 1rem; }
.brand { font-size: 1.25rem; font-weight: 700; text-decoration: none; }
a { color: var(--primary); }
p, ul { margin: 0.75rem 0; }
ul { padding-left: 1.25rem; }
li + li { margin-top: 0.5rem; }
li::marker { color: var(--primary); }
.card {
  margin: 1rem 0; padding: 0.25rem 1rem;
  background: var(--card); border: 1px solid var(--line); border-radius: 10px;
}
.quiet { color: var(--quiet); }
.error { color: var(--error); }
label { display: block; margin-top: 1rem; font-weight: 600; }
input, button { width: 100%; min-height: 3rem; padding: 0.5rem 1rem; border-radius: 10px; font: inherit; }
input { margin-top: 0.25rem; color: inherit; background: var(--card); border: 1px solid var(--quiet); }
button {
  margin: 1rem 0; border: 0; font-weight: 600; cursor: pointer;
  color: var(--paper); background: var(--primary);
}
button.danger { background: var(--error); }
button:active { opacity: 0.8; }
`;
