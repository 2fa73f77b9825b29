@page {
  margin: 12mm;
}

body {
  max-width: 186mm;
  margin: auto;
  padding: 16px;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 24px;
  margin: 8px 0 24px;
}

header .button {
  flex: none;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 24px;
}

nav .button:not([aria-current]) {
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--border);
  color: var(--text);
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(80mm, 1fr));
  gap: 3mm;
}

article {
  display: grid;
  grid-template-columns: 1fr 30mm;
  align-content: space-between;
  gap: 3mm 2mm;
  padding: 4mm;
  border: 1px dashed var(--secondary-text);
  border-radius: 4mm;
  break-inside: avoid;
}

.school {
  display: flex;
  align-items: center;
  gap: 2mm;
  font-size: 9pt;
}

h2 {
  margin: 2mm 0 1mm;
  font-size: 14pt;
  line-height: 1.3;
}

small {
  display: block;
  font-size: 8pt;
}

code {
  grid-column: 1 / -1;
  padding: 1.5mm;
  border: 0.6mm solid var(--accent);
  border-radius: 3mm;
  font:
    700 17pt/1.4 ui-monospace,
    monospace;
  letter-spacing: 0.08em;
  text-align: center;
}

@media print {
  body {
    padding: 0;
  }

  header,
  nav {
    display: none;
  }
}
