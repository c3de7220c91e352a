import { readFile } from 'node:fs/promises';
import {
  type CallReport,
  localTime,
  movementsOf,
  outcomeOf,
  REPORT_CAVEAT,
  staysOf,
  utcTime,
} from '../../../domain/callReport';
import type { Note } from '../../../domain/notes';
import { vesselIdentity, vesselTitle } from '../../../domain/vessels/vessel';
import type { MediaStore } from '../../core/media';
import { thumbnailOf } from '../media/attachments';
import { html } from './markup';
import { pageStyle } from './pageStyle';

function heading(report: CallReport) {
  const title = `${vesselTitle(report.vessel)} at ${report.portName}`;
  const stays = staysOf(report).map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Port call report: ${title}</title>
    ${pageStyle(`${title} · ${report.teamName}`)}
    <header>
      <p class="ends"><span class="kind">Port call report</span> <b>${report.teamName}</b></p>
      <h1>${title} (${report.locode})</h1>
      <p class="ends quiet">
        <span>${vesselIdentity(report.vessel)}</span> <span>Made ${utcTime(report.madeAt)}</span>
      </p>
    </header>
    <dl>${stays}</dl>`;
}

function movements(report: CallReport) {
  const lines = movementsOf(report).map(
    ({ label, remark, local, utc }) =>
      html`<tr>
        <th scope="row">
          ${label}
          <p class="quiet">${remark}</p>
        </th>
        <td>${local}</td>
        <td>${utc}</td>
      </tr>`,
  );
  return html`<h2>Movements</h2>
    <table>
      <thead>
        <tr>
          <th>Event</th>
          <th>Local time (${report.timeZone})</th>
          <th>UTC</th>
        </tr>
      </thead>
      ${lines}
    </table>
    <p class="quiet">${!report.sailedAt && 'She has not sailed yet.'} ${REPORT_CAVEAT}</p>`;
}

function tasks(report: CallReport) {
  const lines = report.tasks.map(
    task =>
      html`<tr>
        <th scope="row" dir="auto">${task.title}</th>
        <td>${outcomeOf(task, report)}</td>
      </tr>`,
  );
  return (
    lines.length > 0 &&
    html`<h2>Tasks</h2>
      <table>
        ${lines}
      </table>`
  );
}

const photo = (media: MediaStore, key: string, number: number) =>
  readFile(media.pathOf(thumbnailOf(key)), 'base64').then(
    data => html`<img alt="Photo ${String(number)}" src="data:image/jpeg;base64,${data}" />`,
    () => html`<p class="quiet">This photo is missing from the server.</p>`,
  );

async function noteWithPhotos(note: Note, report: CallReport, media: MediaStore) {
  const { authorName, subjectType, subjectName, createdAt, taskTitle, editedAt } = note;
  const photos = await Promise.all(note.photoKeys.map((key, at) => photo(media, key, at + 1)));
  const times = `${localTime(createdAt, report)} · ${utcTime(createdAt)}`;
  return html`<article>
    <div class="byline">
      <div class="ends">
        <h3>${authorName}${subjectType === 'port' && ` on ${subjectName}`}</h3>
        <p class="quiet">${times}${editedAt && ' · edited'}</p>
      </div>
      ${taskTitle && html`<p class="done">Completed: ${taskTitle}</p>`}
    </div>
    <p dir="auto"><span class="words">${note.text}</span></p>
    ${photos.length > 0 && html`<div class="photos">${photos}</div>`}
  </article>`;
}

/** One HTML file that holds its photos, made note by note so that a long stay takes no memory. */
export async function* reportPage(report: CallReport, media: MediaStore): AsyncIterable<string> {
  const none = report.notes.length === 0 && html`<p>No notes were written during this stay.</p>`;
  yield '<!doctype html><html lang="en">';
  yield html`${[heading(report), movements(report), tasks(report)]}
    <h2>Notes and photos</h2>
    ${none}`.text;
  for (const note of report.notes) yield (await noteWithPhotos(note, report, media)).text;
}
