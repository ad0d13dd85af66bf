/* Sizes on the sheet are in cqw, hundredths of its width, so that it keeps its layout on a phone and on A3. */

@page {
  size: A4;
  margin: 0;
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
main {
  container-type: inline-size;
}
.sheet {
  display: flex;
  flex-direction: column;
  height: 141cqw;
  padding: 4.5cqw;
  overflow: hidden;
  background: #fff;
  font-size: 2cqw;
  line-height: 1.35;
}

header {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  gap: 5cqw;
  height: 10cqw;
  margin: 0 1cqw 3cqw;
}
.logo {
  height: 9cqw;
  max-width: 38cqw;
  object-fit: contain;
  object-position: left;
}
.initials {
  flex: none;
  color: var(--accent);
  font-size: 6cqw;
  font-weight: 800;
}
header p {
  font-size: 2.7cqw;
  line-height: 1.2;
  text-align: right;
}
small,
dt {
  display: block;
  color: var(--muted);
  font-size: 1.75cqw;
  line-height: 1.5;
}

.hero {
  position: relative;
  isolation: isolate;
  display: flex;
  flex: none;
  flex-direction: column;
  justify-content: center;
  gap: 2.4cqw;
  height: 51cqw;
  padding: 0 5cqw;
  overflow: hidden;
  border-radius: 3.6cqw;
  background: var(--brand);
  color: var(--ink);
}
.glass {
  position: absolute;
  z-index: -1;
  right: 0.6cqw;
  bottom: 1.4cqw;
  width: 35cqw;
  overflow: visible;
}
.overline {
  font-weight: 700;
  letter-spacing: 0.18em;
  text-transform: uppercase;
}
h1 {
  font-size: 8.5cqw;
  font-weight: 800;
  letter-spacing: -0.04em;
  line-height: 1;
}
h1 span {
  display: block;
}
.lead {
  font-size: 2.8cqw;
  white-space: pre-line;
}

.columns {
  display: flex;
  flex: 1;
  gap: 4cqw;
  min-height: 0;
  margin: 3cqw 0;
}
ul {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: space-evenly;
  padding-left: 1cqw;
}
li,
footer {
  display: flex;
  align-items: center;
  gap: 2.2cqw;
}
h2 {
  font-size: 2.4cqw;
  letter-spacing: -0.01em;
}
li p,
footer p {
  color: var(--muted);
}
.icon {
  flex: none;
  width: 7cqw;
  height: 7cqw;
  padding: 1.5cqw;
  border-radius: 2.2cqw;
  background: var(--wash);
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.join {
  display: flex;
  flex-direction: column;
  gap: 1.4cqw;
  width: 39cqw;
  padding: 2.2cqw;
  border-radius: 3.6cqw;
  background: var(--wash);
  text-align: center;
}
.join h2 {
  color: var(--accent);
  font-size: 2.9cqw;
  font-weight: 800;
}
.qr {
  flex: 1;
  min-height: 0;
}
.qr svg {
  display: block;
  height: 100%;
  max-width: 100%;
  margin: auto;
  border-radius: 1.8cqw;
  shape-rendering: crispEdges;
}
dd {
  font-size: 2.4cqw;
  font-weight: 700;
  line-height: 1.2;
}
dd + dt {
  margin-top: 0.8cqw;
}
.code {
  color: var(--accent);
  font-size: 4cqw;
  font-weight: 800;
  letter-spacing: 0.04em;
}

footer {
  flex: none;
  margin: 0 1cqw;
  padding-top: 2.6cqw;
  border-top: 0.15cqw solid #d1d5db;
}
footer .icon {
  background: var(--brand);
  stroke: var(--ink);
}
footer p {
  font-size: 1.85cqw;
}

@media screen {
  body {
    max-width: calc(210mm + 32px);
    margin: auto;
    padding: 16px;
    background: #050816;
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-bottom: 16px;
  }
  nav a,
  nav button {
    padding: 11px 18px;
    border: 1px solid #64748b;
    border-radius: 99px;
    color: #e5e7eb;
    font: inherit;
    font-weight: 700;
    line-height: 1.4;
    text-decoration: none;
  }
  nav a[aria-current="true"] {
    border-color: #38bdf8;
    color: #38bdf8;
    text-decoration: underline;
    text-underline-offset: 4px;
  }
  nav button {
    margin-left: auto;
    border-color: #38bdf8;
    background: #38bdf8;
    color: #04121f;
    cursor: pointer;
  }
  .notice {
    width: 100%;
    padding: 14px 18px;
    border-radius: 14px;
    background: #172036;
    color: #e5e7eb;
    font-size: 1rem;
    font-weight: 400;
    letter-spacing: 0;
    line-height: 1.5;
  }
}

@media print {
  nav {
    display: none;
  }
}
