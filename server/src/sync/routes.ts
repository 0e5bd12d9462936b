import type { Express, Request, RequestHandler } from 'express';
import type { Guards } from '../access/guards';
import type { Context } from '../context';
import { jsonBody } from '../http/json-body';
import { Refusal } from '../http/refusal';
import { validate } from '../http/validation';
import { readPage } from './read-page';
import * as schemas from './schemas';
import { writeEntry } from './write-entry';
import type { Change } from './write-entry';

function checkAgreement(field: string, inPath: string, inBody: string = inPath): void {
  if (inBody !== inPath) throw new Refusal(400, `${field} must be the same in body and path.`);
}

function settingsChange(request: Request): Change {
  const { baseVersion, ...row } = validate(schemas.settingsBody, request.body);
  return { kind: 'settings', name: '', row, baseVersion };
}

function locationChange(request: Request): Change {
  const { id } = validate(schemas.locationPath, request.params);
  const { baseVersion, ...location } = validate(schemas.locationBody, request.body);
  checkAgreement('id', id, location.id);
  return { kind: 'location', name: id, row: { id, ...location }, baseVersion };
}

function dayChange(request: Request): Change {
  const { date } = validate(schemas.dayPath, request.params);
  const { baseVersion, ...day } = validate(schemas.dayBody, request.body);
  checkAgreement('date', date, day.date);
  return { kind: 'day', name: date, row: { date, ...day }, baseVersion };
}

function dayDeletion(request: Request): Change {
  const { date } = validate(schemas.dayPath, request.params);
  const { baseVersion, updatedAt } = validate(schemas.deleteQuery, request.query);
  return { kind: 'day', name: date, row: { date, deleted: true, updatedAt }, baseVersion };
}

export function addSyncRoutes(app: Express, context: Context, { ownLog }: Guards): void {
  function write(readChange: (request: Request) => Change): RequestHandler {
    return async (request, response) => {
      response.json(await writeEntry(context, response.locals.logId, readChange(request)));
    };
  }

  app.get('/sync', ...ownLog, async (request, response) => {
    const { since } = validate(schemas.syncQuery, request.query);
    response.json(await readPage(context, response.locals.logId, since));
  });
  app.put('/settings', ...ownLog, jsonBody, write(settingsChange));
  app.put('/locations/:id', ...ownLog, jsonBody, write(locationChange));
  app.put('/days/:date', ...ownLog, jsonBody, write(dayChange));
  app.delete('/days/:date', ...ownLog, write(dayDeletion));
}
