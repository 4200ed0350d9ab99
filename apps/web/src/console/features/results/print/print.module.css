.viewport {
  overflow-x: auto;

  & + & {
    margin-top: 16px;
    break-before: page;
  }
}

.document {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 3mm;
  width: 210mm;
  margin-inline: auto;
  padding: 10mm;
  border-radius: var(--mantine-radius-sm);
  background: var(--color-surface);
  color: var(--color-text);
  font-size: 9pt;
  line-height: 1.3;

  h2,
  h3 {
    margin: 0;
  }

  small,
  th {
    color: var(--color-text-muted);
    font-size: 7pt;
    font-weight: 600;
    text-align: left;
  }

  table {
    border-collapse: collapse;
  }

  th,
  td {
    height: 5.2mm;
    padding: 0 1mm;
    border: 1px solid var(--color-border-strong);
  }
}

.header {
  display: flex;
  gap: 8mm;
  align-items: baseline;
  justify-content: space-between;
  border-bottom: 2px solid;
  font-weight: 600;

  h2 {
    flex: none;
    font-size: 20pt;
  }
}

.columns {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 3mm;
}

.tall {
  min-height: 17mm;
  break-inside: avoid;
}

.field {
  min-height: 10mm;
  padding: 1mm 2mm;
  border: 1px solid var(--color-border-strong);
  white-space: pre-wrap;

  small {
    display: block;
  }
}

.teams {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto minmax(0, 1fr);
  gap: 4mm;
  align-items: center;

  h3 {
    display: flex;
    gap: 2mm;
    align-items: center;
    font-size: 12pt;
  }

  h3:last-child {
    justify-content: flex-end;
    text-align: right;
  }
}

.scoreFields {
  width: 56mm;
  height: 13mm;
}

.score {
  text-align: center;

  div {
    font-size: 32pt;
    line-height: 1.1;
  }
}

.roster {
  th {
    width: 10mm;
  }

  th:first-child {
    width: 7mm;
  }

  th:nth-child(2) {
    width: auto;
  }

  td:first-child {
    font-weight: 700;
    text-align: center;
  }
}

.barred {
  color: var(--color-danger);
  font-size: 8pt;
  font-weight: 700;
  text-align: center;
  text-transform: uppercase;
}

@media print {
  .viewport,
  .viewport + .viewport {
    margin: 0;
    overflow: visible;
  }

  .document {
    width: auto;
    padding: 0;
  }
}

@media screen and (width < 52em) {
  .document {
    zoom: 0.68;
  }
}

@media screen and (width < 36em) {
  .document {
    zoom: 0.36;
  }
}
