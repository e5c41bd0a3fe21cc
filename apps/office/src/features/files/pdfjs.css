@import 'pdfjs-dist/legacy/web/pdf_viewer.css' layer(pdfjs);

/* That sheet hands the choice back to the system, whatever the clerk has set. */
:root {
  color-scheme: var(--mantine-color-scheme);
}
