import { cssString, Markup } from './markup';

/** Fits A4 and Letter. Every sheet carries `runningTitle` and its number. */
export const pageStyle = (runningTitle: string): Markup =>
  new Markup(`<style>
  @page {
    margin: 16mm 16mm 20mm;
    font: 8pt Roboto, Helvetica, Arial, sans-serif;
    color: #616161;
    @bottom-left { content: ${cssString(runningTitle)}; }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); }
  }
  * { box-sizing: border-box; margin: 0; }
  body { font: 10pt/1.45 Roboto, Helvetica, Arial, sans-serif; color: #212121; background: #fff; }
  @media screen { body { max-width: 210mm; margin: auto; padding: 16px; } }
  header { padding-bottom: 4mm; border-bottom: 2pt solid #1565c0; }
  h1 { margin-top: 3mm; font-size: 20pt; line-height: 1.25; }
  h2 { margin: 7mm 0 2mm; font-size: 12pt; color: #1565c0; break-after: avoid; }
  h3 { font-size: inherit; }
  .ends { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; }
  .kind { font-weight: bold; letter-spacing: 0.08em; text-transform: uppercase; color: #1565c0; }
  .quiet, dt, thead { font-size: 9pt; font-weight: normal; color: #616161; }
  dl { display: flex; gap: 4mm; margin-top: 6mm; }
  dl div { flex: 1; padding-left: 3mm; border-left: 3pt solid #1565c0; }
  dd { font-size: 14pt; font-weight: bold; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  table + p { margin-top: 2mm; }
  tr { break-inside: avoid; }
  th, td { padding: 1.6mm 4mm 1.6mm 0; border-bottom: 0.5pt solid #bdbdbd; }
  th, td { text-align: left; vertical-align: top; overflow-wrap: anywhere; }
  td { white-space: pre-line; }
  article { padding: 3mm 0; border-top: 0.5pt solid #bdbdbd; orphans: 3; widows: 3; }
  .byline { margin-bottom: 1mm; break-inside: avoid; break-after: avoid; }
  .done { font-weight: bold; color: #1b5e20; }
  .words { white-space: pre-wrap; overflow-wrap: anywhere; }
  .photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 2mm; margin-top: 2mm; }
  .photos { break-before: avoid; }
  img { display: block; max-width: 100%; max-height: 58mm; break-inside: avoid; }
</style>`);
