:root {
  color-scheme: light dark;
  --ink: #17202b;
  --muted: #566172;
  --line: #e2e5ea;
  --border: #8a94a3;
  --surface: #fff;
  --canvas: #f6f7f9;
  --accent: #0f766e;
  --on-accent: #fff;
  --selection: color-mix(in srgb, var(--accent) 12%, var(--surface));
  --danger: #a8231b;
  --waiting: #7a4b00;
  --waiting-ground: #fdf0d5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ink: #e8ecf1;
    --muted: #a3adbb;
    --line: #2c3542;
    --border: #748092;
    --surface: #171d26;
    --canvas: #10151c;
    --accent: #4fd1c0;
    --on-accent: #10151c;
    --danger: #ff9d94;
    --waiting: #f5c86b;
    --waiting-ground: #3b2e10;
  }
}

*,
::before {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--surface);
  color: var(--ink);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:focus-visible,
.picker:focus-within {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

h1:focus-visible {
  outline: none;
}

/* The page */

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 56px;
  padding: 4px 20px;
  border-bottom: 1px solid var(--line);
  background: var(--surface);
}

header strong {
  display: flex;
  align-items: center;
  gap: 12px;
}

header img {
  max-width: 120px;
  height: 36px;
  object-fit: contain;
}

main {
  padding: 20px 20px 32px;
  background: var(--surface);
}

h1 {
  margin-bottom: 20px;
  font-size: 1.625rem;
  font-weight: 600;
  line-height: 1.25;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

a {
  color: var(--accent);
}

progress {
  display: block;
  width: 100%;
  height: 4px;
  margin-bottom: 16px;
  overflow: hidden;
  border: 0;
  border-radius: 2px;
  background: var(--line);
  appearance: none;
}

::-webkit-progress-bar {
  background: none;
}

::-webkit-progress-value {
  background: var(--accent);
}

::-moz-progress-bar {
  background: var(--accent);
}

.muted,
.help,
.caption,
.draft {
  color: var(--muted);
  font-weight: 400;
}

.caption,
.draft {
  font-size: 0.875rem;
}

.privacy {
  margin-block: 0.5rem 1.5rem;
  white-space: pre-line;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* Fields */

.fields {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 24px 16px;
}

.field {
  grid-column: span 6;
  align-self: end;
  scroll-margin: 16px;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

label,
legend {
  display: block;
  padding: 0;
  font-weight: 600;
}

.message {
  color: var(--danger);
  font-weight: 600;
}

input,
select,
textarea,
button {
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input,
select,
textarea {
  display: block;
  width: 100%;
  margin-top: 6px;
}

textarea {
  resize: vertical;
}

[aria-invalid] {
  border: 2px solid var(--danger);
}

.amount {
  display: flex;
  align-items: baseline;
  gap: 10px;
}

.amount span {
  flex: none;
  max-width: 50%;
  color: var(--muted);
}

.unit-first {
  flex-direction: row-reverse;
}

.option {
  display: flex;
  gap: 12px;
  padding: 10px 0;
  font-weight: 400;
  cursor: pointer;
}

.option input {
  flex: none;
  width: 24px;
  height: 24px;
  min-height: 0;
  margin: 0;
  accent-color: var(--accent);
}

.language {
  display: flex;
  flex: none;
  align-items: center;
}

.language select {
  width: auto;
  margin: 0;
  padding: 0 4px;
  border: 0;
}

.section > .fields,
.row,
.add {
  margin-top: 12px;
}

.row {
  padding: 8px 16px 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
}

/* In a long list, rows out of sight are not laid out again with each keystroke. */
.row:nth-of-type(n + 20) > .fields {
  margin: -6px;
  padding: 6px;
  content-visibility: auto;
  contain-intrinsic-height: auto 160px;
}

.row > legend {
  margin-inline: -6px;
  padding: 0 6px;
  color: var(--muted);
}

output {
  display: block;
  margin-top: 6px;
  padding: 12px;
  border-radius: 8px;
  background: var(--canvas);
  font-weight: 600;
}

.file {
  display: grid;
  grid-template-columns: 48px 1fr auto;
  align-items: center;
  gap: 12px;
  margin-top: 8px;
  padding: 6px 12px 6px 6px;
  border: 1px solid var(--line);
  border-radius: 8px;
}

.file > :first-child {
  justify-self: center;
}

.file img {
  width: 48px;
  height: 48px;
  border-radius: 4px;
  object-fit: cover;
}

.file progress {
  margin: 4px 0;
}

.picker:not([hidden]) {
  position: relative;
  display: inline-block;
  margin-top: 8px;
  padding: 11px 20px;
  border: 1px solid var(--border);
  border-radius: 8px;
  font-weight: 500;
}

.picker input {
  position: absolute;
  inset: 0;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.drawing {
  display: block;
  max-width: 240px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.pad {
  max-width: none;
  margin: 6px 0 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  cursor: crosshair;
  touch-action: none;
  user-select: none;
}

.confirmation .prose {
  margin-top: 12px;
}

.prose {
  white-space: pre-line;
}

.prose > * + * {
  margin-top: 12px;
}

.prose :is(ul, ol) {
  padding-inline-start: 24px;
}

/* Buttons */

button {
  padding-inline: 20px;
  font-weight: 500;
  cursor: pointer;
}

button:hover {
  filter: brightness(0.95);
}

.primary {
  flex: 1;
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.link {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent);
  font-weight: 400;
  text-decoration: underline;
}

.buttons {
  display: flex;
  gap: 8px;
  margin-top: 28px;
}

.draft {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin-top: 8px;
}

.draft .link,
.bar .link {
  flex: none;
}

/* Problems, review and confirmation */

.summary {
  margin-bottom: 20px;
  padding: 12px 16px;
  border: 2px solid var(--danger);
  border-radius: 8px;
  outline-color: var(--danger);
  outline-offset: -2px;
}

.summary ul {
  padding: 0;
  list-style: none;
}

.summary a {
  display: block;
  padding: 4px 0;
  color: var(--danger);
}

.review + .review {
  margin-top: 24px;
}

.bar {
  display: flex;
  align-items: center;
  gap: 16px;
}

.bar .link {
  margin-inline-start: auto;
}

dl > div {
  padding: 10px 0;
  border-top: 1px solid var(--line);
}

.answer dt {
  color: var(--muted);
}

.answer dd {
  white-space: pre-line;
}

.group {
  padding-bottom: 0;
}

.group > dt {
  margin-bottom: 8px;
  font-weight: 600;
}

.confirmation {
  padding: 24px 0;
  text-align: center;
}

.confirmation button {
  margin-top: 28px;
}

.seal {
  display: inline-flex;
  margin-bottom: 16px;
  padding: 14px;
  border-radius: 50%;
  background: var(--selection);
  color: var(--accent);
  font-size: 1.5rem;
}

.waiting {
  background: var(--waiting-ground);
  color: var(--waiting);
}

.reference {
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 12px;
  background: var(--canvas);
}

.reference strong {
  display: block;
  font-size: 1.5rem;
  user-select: all;
}

/* The case */

.follow {
  display: grid;
  justify-items: center;
  margin-top: 12px;
}

.follow a {
  padding: 10px;
  font-weight: 600;
}

.part {
  margin-top: 28px;
}

.part :is(h2, h3) {
  margin-block: 12px 8px;
}

h3 {
  font-size: 1rem;
  font-weight: 600;
}

button.file {
  width: 100%;
  color: var(--accent);
  text-align: start;
}

.request {
  padding: 16px;
  border: 2px solid var(--accent);
  border-radius: 12px;
}

.request > .prose {
  margin-block: 4px 20px;
}

.thanks {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--selection);
}

@media (min-width: 44rem) {
  body {
    background: var(--canvas);
  }

  header {
    padding-inline: calc(50% - 21rem);
  }

  main {
    max-width: 42rem;
    margin: 32px auto;
    padding: 32px 40px 40px;
    border: 1px solid var(--line);
    border-radius: 12px;
  }

  .half {
    grid-column: span 3;
  }

  .third {
    grid-column: span 2;
  }

  .answer {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 16px;
  }
}

.earlier {
  margin-top: 32px;
}

form + form {
  border-top: 1px solid var(--line);
}
